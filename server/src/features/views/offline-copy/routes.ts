import { offlineCopyRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { readCopy } from './service';

export const offlineCopyEndpoints: Endpoint[] = [
  endpoint(offlineCopyRoutes.version, async ({ store }, { caller }) => {
    const { format, version, leftOut } = await readCopy(store.reader, caller.scope);
    return { format, version, leftOut };
  }),
  endpoint(offlineCopyRoutes.changes, async ({ store }, { caller, body: { digests = [] } }) => {
    const copy = await readCopy(store.reader, caller.scope);
    return { ...copy, parts: copy.parts.filter(({ index, digest }) => digest !== (digests[index] ?? '')) };
  }),
];
