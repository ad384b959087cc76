import {
  fieldsRefusal,
  MAX_AMOUNT,
  type MemberReturn,
  type NewReturn,
  Refusal,
  returnProblems,
  sum,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange, todayOf } from '../../../change';
import type { Context } from '../../../context';
import { insertMany } from '../../../db/bulk';
import type { Db, Row } from '../../../db/tables';
import { type AuditEvent, differences, recordAudit } from '../../base/audit/record';
import { idReused } from '../../base/ids/id-use';
import { requireSavingsOn } from '../../books/savings/members';
import { type Line, workOutLines } from './figures';
import {
  getReturn,
  lockReturns,
  readLines,
  readReturn,
  requireMonthsUnpaid,
  type StoredReturn,
} from './queries';

type Asked = Pick<
  Row<'memberReturns'>,
  'id' | 'orgId' | 'pot' | 'basis' | 'fromDay' | 'toDay' | 'yearlyRatePct' | 'pool' | 'taxPct'
>;

function auditReturn(
  change: Change,
  id: string,
  event: Omit<AuditEvent, 'entity' | 'entityId'>,
): Promise<void> {
  return recordAudit(change, { ...event, entity: 'member_return', entityId: id });
}

export async function moveReturn(
  change: Change,
  { id, gross, memberCount }: StoredReturn,
  edits: Pick<StoredReturn, 'status'> & Partial<Pick<StoredReturn, 'postedBy'>>,
  reason?: string,
): Promise<void> {
  await change.tx.updateTable('memberReturns').set(edits).where('id', '=', id).execute();
  await auditReturn(change, id, { action: edits.status, reason, after: { gross, memberCount } });
}

async function findRepeat(db: Db, asked: Asked): Promise<number | undefined> {
  const first = await db
    .selectFrom('memberReturns')
    .selectAll()
    .where('id', '=', asked.id)
    .executeTakeFirst();
  if (first && differences(first, asked)) throw idReused();
  return first?.number;
}

async function saveReturn(change: Change, caller: Caller, asked: Asked, lines: Line[]): Promise<void> {
  const [gross, tax] = [sum(lines.map((line) => line.gross)), sum(lines.map((line) => line.tax))];
  if (gross === 0)
    throw new Refusal('conflict', 'No member had enough in this pot in those months to earn anything');
  if (gross > MAX_AMOUNT) throw new Refusal('conflict', 'This return is too large');
  const totals = { memberCount: lines.length, gross, tax };
  const { number: returnNumber } = await change.tx
    .insertInto('memberReturns')
    .values({ ...asked, ...totals, status: 'declared', declaredBy: caller.id, createdAt: change.now })
    .returning('number')
    .executeTakeFirstOrThrow();
  const rows = lines.map((line) => ({
    returnNumber,
    clientId: line.clientId,
    gross: line.gross,
    tax: line.tax,
  }));
  await insertMany(change.tx, 'returnLines', rows).execute();
  const after = { pot: asked.pot, startsOn: asked.fromDay, endsOn: asked.toDay, ...totals };
  await auditReturn(change, asked.id, { action: 'declared', after });
}

/** Moves no money. The figures are kept, so that whoever posts it posts what was seen. */
export async function declareReturn(context: Context, caller: Caller, terms: NewReturn): Promise<Line[]> {
  const { db, reader } = context.store;
  const { orgId } = caller.scope;
  const { id, pot, basis, from: fromDay, to: toDay, yearlyRatePct = null, pool = null } = terms;
  const asked = { id, orgId, pot, basis, fromDay, toDay, yearlyRatePct, pool, taxPct: terms.taxPct ?? 0 };
  const repeated = await findRepeat(db, asked);
  if (repeated !== undefined) return readLines(db, repeated);

  requireSavingsOn(caller.organization);
  const problems = returnProblems(terms, todayOf(context, caller));
  if (Object.keys(problems).length > 0) throw fieldsRefusal(problems);
  await requireMonthsUnpaid(db, orgId, terms);
  const lines = await workOutLines(reader, orgId, terms);
  return makeChange(context, caller, async (change) => {
    const raced = await findRepeat(change.tx, asked);
    if (raced !== undefined) return readLines(change.tx, raced);
    await saveReturn(change, caller, asked, lines);
    return lines;
  });
}

export async function discardReturn(change: Change, caller: Caller, id: string): Promise<MemberReturn> {
  await lockReturns(change.tx, caller.scope.orgId);
  const stored = await readReturn(change.tx, caller.scope.orgId, id);
  if (stored.status === 'declared') await moveReturn(change, stored, { status: 'discarded' });
  else if (stored.status !== 'discarded')
    throw new Refusal('conflict', `This return was already ${stored.status}`);
  return getReturn(change.tx, caller, id);
}
