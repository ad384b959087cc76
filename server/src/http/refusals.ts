import { Refusal } from '@lending/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

function invalidFields(issues: { instancePath: string; message?: string }[]): Refusal {
  const fields: Record<string, string> = {};
  for (const { instancePath, message = 'Check this' } of issues) {
    fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message;
  }
  return new Refusal('invalid', Object.values(fields)[0] ?? 'Check what you entered', { fields });
}

function refusalOf(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) return invalidFields(error.validation);
  if (error.statusCode === 413) return new Refusal('too_large', 'This request is too large');
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid', error.message);
  return null;
}

export function sendRefusal(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  let refusal = refusalOf(error);
  if (!refusal) {
    request.log.error({ err: error }, 'request failed');
    refusal = new Refusal('internal', 'Something went wrong on the server. Try again.');
  }
  void reply.status(refusal.status).type('application/json').send(refusal.body);
}
