import { callbackRoutes, found } from '@lending/core';
import type { Context } from '../../../context';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { hashSecret } from '../../../ids';
import { readTransferBack } from './follow';
import type { TransferHandlers } from './record';

/** What the provider sent is never read: it could be forged, stale or wrong. */
async function takeHint(
  context: Context,
  handlers: TransferHandlers,
  { id, secret }: { id: string; secret: string },
): Promise<void> {
  const row = await context.store.db
    .selectFrom('transfers')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  // Comparing hashes keeps the time taken from telling how much of a guess was right.
  const transfer = found(
    row && hashSecret(secret) === hashSecret(row.callbackSecret) ? row : null,
    'Transfer',
  );
  await readTransferBack(context, handlers[transfer.direction], transfer);
}

export const transferEndpoints = (handlers: TransferHandlers): Endpoint[] =>
  Object.values(callbackRoutes).map((route) =>
    endpoint(route, async (context, { params, http }) => {
      await takeHint(context, handlers, params);
      http.reply.code(204);
      return {};
    }),
  );
