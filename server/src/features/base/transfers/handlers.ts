import assert from 'node:assert';
import type { Row } from '../../../db/tables';
import { paymentHandler } from '../../operations/checkout/reports';
import { payoutHandler } from '../../operations/payouts/reports';
import type { TransferHandler } from './record';

const HANDLERS: TransferHandler[] = [paymentHandler, payoutHandler];

export function handlerOf({ direction }: Row<'transfers'>): TransferHandler {
  const handler = HANDLERS.find((candidate) => candidate.direction === direction);
  assert(handler, `nothing handles a ${direction}`);
  return handler;
}
