import { coverRoutes } from '@lending/core';
import { makeChange, todayOf } from '../../../change';
import { readSnapshot } from '../../../db/snapshot';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { getAccountRow } from '../../books/accounts/queries';
import { answerGuarantee } from './answers';
import { readCover } from './queries';
import { releaseCover, takeCover } from './service';

export const coverEndpoints: Endpoint[] = [
  endpoint(coverRoutes.get, (context, { caller, params }) =>
    readSnapshot(context.store, async (db) =>
      readCover(db, await getAccountRow(db, caller.scope, params.id), todayOf(context, caller)),
    ),
  ),
  endpoint(coverRoutes.take, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => takeCover(change, caller.scope, params.id, body)),
  ),
  endpoint(coverRoutes.release, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => releaseCover(change, caller.scope, params.id, body)),
  ),
  endpoint(coverRoutes.answer, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) =>
      answerGuarantee(change, caller, params.id, body.agree ? 'agreed' : 'declined'),
    ),
  ),
  endpoint(coverRoutes.sign, (context, { caller, params }) =>
    makeChange(context, caller, (change) => answerGuarantee(change, caller, params.id, 'signed')),
  ),
];
