import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** One line per request. It names the route and not the URL, which may hold a search or a secret. */
export class RequestLog extends LogController {
  override incomingRequest(request: FastifyRequest, reply: FastifyReply): void {
    reply.header('x-request-id', request.id);
  }

  override requestCompleted(
    err: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const { method, routeOptions, caller } = request;
    const line = {
      from: request.ip,
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      by: caller?.id,
    };
    const isRoutine = line.route === '/health' && line.status === 200;
    request.log[isRoutine ? 'debug' : 'info'](err ? { ...line, err } : line, 'request');
  }
}
