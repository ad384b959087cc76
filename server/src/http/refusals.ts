import { Refusal } from '@lending/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { storageFaultOf } from '../db/faults';

const STORAGE_MESSAGES = {
  full: "The server's disk is full or cannot be written to. Tell your administrator, then try again.",
  down: 'The server cannot reach its database just now. Try again in a moment.',
};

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
    const fault = storageFaultOf(error);
    refusal = fault
      ? new Refusal('unavailable', STORAGE_MESSAGES[fault])
      : new Refusal('internal', 'Something went wrong on the server. Try again.');
  }
  const { retryAfterSeconds } = refusal.details;
  if (refusal.status === 429 && retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  void reply.status(refusal.status).type('application/json').send(refusal.body);
}
