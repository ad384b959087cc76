import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { Refusal } from '@lending/core';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import manifest from '../../../package.json';
import type { Context } from '../context';
import { enforceAccess, PUBLIC } from './access';
import { requireCurrentApp } from './app-version';
import { drainOnClose } from './drain';
import type { Endpoint } from './endpoint';
import { addSecurityHeaders } from './headers';
import { RequestLog } from './logging';
import { DEFAULT_RATE_LIMITS, limitRates, type RateLimits } from './rate-limits';
import { sendRefusal } from './refusals';
import { serveWebApp } from './web-app';

const BODY_LIMIT_BYTES = 64 * 1024;
/** Longer than a proxy keeps an idle connection (Caddy: 2 minutes), or it may send a request down one as we close it. */
const KEEP_ALIVE_MS = 150_000;
/** For a request to arrive whole: the largest file on a slow line. */
const LONGEST_REQUEST_MS = 20 * 60_000;

export interface HttpSettings {
  /** The browser build's folder. */
  webDir?: string;
  /** The addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
  rateLimits?: RateLimits;
}

function addEndpoint(app: FastifyInstance, context: Context, { route, handle }: Endpoint): void {
  const { method, path, summary, roles, params, query, body, reply } = route;
  app.route({
    method,
    url: path,
    config: { access: route },
    bodyLimit: route.bodyLimitKb && route.bodyLimitKb * 1024,
    schema: {
      summary,
      description: roles === 'public' ? 'Needs no session.' : `Roles: ${roles.join(', ')}.`,
      security: roles === 'public' ? [] : [{ session: [] }],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      ...(route.upload && { consumes: ['multipart/form-data'] }),
      ...(typeof reply === 'string' ? { produces: [reply] } : { response: { 200: reply } }),
    },
    onRequest: async (request) => requireCurrentApp(route, request),
    handler(request, response) {
      response.header('cache-control', 'no-store');
      if (typeof reply === 'string') response.type(reply);
      const call = {
        params: request.params,
        query: request.query,
        body: request.body,
        caller: request.caller,
      };
      return handle(context, { http: { request, reply: response }, ...call } as never);
    },
  });
}

/** Scripts often send a JSON content type with no body. That reads as an empty object. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    parse(request, text || '{}', done),
  );
}

export async function buildApp(
  context: Context,
  endpoints: Endpoint[],
  settings: HttpSettings,
): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new RequestLog(),
    genReqId: () => randomUUID(),
    bodyLimit: BODY_LIMIT_BYTES,
    keepAliveTimeout: KEEP_ALIVE_MS,
    requestTimeout: LONGEST_REQUEST_MS,
    trustProxy: settings.trustProxy,
    frameworkErrors: sendRefusal,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address');
  });
  acceptEmptyJson(app);
  drainOnClose(app);

  await addSecurityHeaders(app);
  await limitRates(app, context, settings.rateLimits ?? DEFAULT_RATE_LIMITS);
  await app.register(compress);
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      info: { title: 'Lending', version: manifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  enforceAccess(app, context);

  for (const item of endpoints) addEndpoint(app, context, item);
  app.get('/openapi.json', { config: PUBLIC, schema: { summary: 'This document' } }, () => app.swagger());
  if (settings.webDir) await serveWebApp(app, settings.webDir);
  return app;
}
