import pLimit, { type LimitFunction } from 'p-limit';

const queues = new Map<string, LimitFunction>();

/** A lender's files are worked on one after another, and beside those of other lenders. */
export function inLendersTurn<T>(orgId: string, work: () => Promise<T>): Promise<T> {
  const queue = queues.get(orgId) ?? pLimit(1);
  queues.set(orgId, queue);
  return queue(work);
}
