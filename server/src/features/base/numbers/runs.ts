import assert from 'node:assert';
import { NUMBERS_PER_LENDER, serialOf } from '@lending/core';
import { sql } from 'kysely';
import type { Change } from '../../../change';
import { prepared } from '../../../db/prepared';
import { createSequence, dropSequence, hasSequences, nextInSequence } from '../../../db/sequences';
import type { Db, Row } from '../../../db/tables';

type Run = Row<'numberRuns'>;
type RunKey = Pick<Run, 'orgId' | 'kind'>;
type Writing = Pick<Change, 'tx' | 'organization'>;

const sequenceOf = ({ orgId, kind }: RunKey): string => `numbers_${kind}_${orgId.replaceAll('-', '')}`;

function findRun(db: Db, { orgId, kind }: RunKey): Promise<Run | undefined> {
  return db
    .selectFrom('numberRuns')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('kind', '=', kind)
    .executeTakeFirst();
}

async function highestSerial(db: Db, { orgId, kind }: RunKey): Promise<number> {
  const rows = db.selectFrom(kind).select('number').where('orgId', '=', orgId);
  return serialOf((await rows.orderBy('number', 'desc').limit(1).executeTakeFirst())?.number ?? 0);
}

/** Lenders once shared the numbers above a base of 0, so only a lender that is alone goes on using those. */
async function freeBase(db: Db, { orgId, kind }: RunKey): Promise<number> {
  if (!(await db.selectFrom('organizations').select('id').where('id', '<>', orgId).executeTakeFirst()))
    return 0;
  const runs = db.selectFrom('numberRuns').select('base').where('kind', '=', kind);
  return ((await runs.orderBy('base', 'desc').executeTakeFirst())?.base ?? 0) + NUMBERS_PER_LENDER;
}

async function openRun(tx: Db, key: RunKey): Promise<Run> {
  const known = await findRun(tx, key);
  if (known) return known;
  const base = await freeBase(tx, key);
  const run = { ...key, base, last: base + (await highestSerial(tx, key)) };
  await tx.insertInto('numberRuns').values(run).execute();
  return run;
}

const countOn = prepared((tx, { orgId, kind, count }: RunKey & { count: number }) =>
  tx
    .updateTable('numberRuns')
    .set({ last: sql`last + ${count}` })
    .where('orgId', '=', orgId)
    .where('kind', '=', kind)
    .returning('last'),
);

/** Empty until the run has been opened. */
async function draw(tx: Db, key: RunKey, count: number): Promise<number[]> {
  if (hasSequences(tx)) return nextInSequence(tx, sequenceOf(key), count);
  const [run] = await countOn(tx, { count, ...key });
  return run ? Array.from({ length: count }, (_, index) => run.last - count + 1 + index) : [];
}

/** The `number` for each of so many new rows, from the lender's own run. It costs one statement. */
export async function takeNumbers(
  { tx, organization }: Writing,
  kind: Run['kind'],
  count: number,
): Promise<[number, ...number[]]> {
  const key = { orgId: organization.id, kind };
  let numbers = await draw(tx, key, count);
  if (numbers.length < count) {
    const { last } = await openRun(tx, key);
    if (hasSequences(tx)) await createSequence(tx, sequenceOf(key), last + 1);
    numbers = await draw(tx, key, count);
  }
  const [first, ...others] = numbers;
  assert(first, 'an open run gives numbers');
  return [first, ...others];
}

/** Leaves out this many numbers after the highest that is stored, and returns the next to be given. */
export async function skipNumbers(
  { tx, organization }: Writing,
  kind: Run['kind'],
  count: number,
): Promise<number> {
  const key = { orgId: organization.id, kind };
  const run = await openRun(tx, key);
  const last = Math.max(run.last, run.base + (await highestSerial(tx, key))) + count;
  await countOn(tx, { ...key, count: last - run.last });
  if (hasSequences(tx)) await dropSequence(tx, sequenceOf(key));
  return last + 1;
}

/** The stored numbers that could be shown to this lender as the serial: from before its own run began, or in it. */
export async function numbersShownAs(db: Db, key: RunKey, serial: number): Promise<number[]> {
  return [serial, ((await findRun(db, key))?.base ?? 0) + serial];
}
