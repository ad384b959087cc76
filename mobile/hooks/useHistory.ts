import { auditRoutes, type Branch, type RouteReply } from '@lending/core';
import { useBranches } from './useBranches';
import { type Reading, useRead } from './useRead';

const SHOWN = 3;

export interface History extends Reading<RouteReply<typeof auditRoutes.list>> {
  entityId: string;
  branches: Branch[] | undefined;
}

/** A record's latest changes. Call it beside the record's own read, so that both take one round trip. */
export function useHistory(entityId: string): History {
  const branches = useBranches().data;
  return {
    ...useRead(auditRoutes.list, { query: { entityId, limit: SHOWN } }, { pollMs: 0 }),
    entityId,
    branches,
  };
}
