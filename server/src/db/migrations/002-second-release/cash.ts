import type { Ddl } from '../../ddl';

async function createTables({ table, index, appendOnly }: Ddl): Promise<void> {
  await table('cashMovements', {
    number: 'serial',
    orgId: 'text',
    staffId: 'text',
    kind: 'text',
    amount: 'int',
    sourceId: 'text',
    carried: 'bool',
    countId: 'text?',
    enteredBy: 'text?',
    note: 'text?',
    createdAt: 'text',
  });
  await table('cashRecounts', {
    number: 'serial',
    id: 'text unique',
    countId: 'text references "cashCounts" (id)',
    counted: 'int',
    countedBy: 'text references staff (id)',
    reason: 'text',
    createdAt: 'text',
  });
  await index('cashRecounts', ['countId']);
  await appendOnly('cashRecounts');
  await index('cashCounts', ['staffId', 'number']);
}

const MOVEMENT =
  'insert into "cashMovements" ("orgId", "staffId", kind, amount, "sourceId", carried, "countId", "createdAt")';

/**
 * Afterwards each person should hold the cash that they took, less what was reversed and what was counted.
 * So what their old counts left short or over, taken together, is still on their record.
 */
async function replayCash({ run }: Ddl): Promise<void> {
  await run(`${MOVEMENT}
    select "orgId", "recordedBy", 'payment', amount + "feesIncluded", id, false, "cashCountId", "createdAt"
    from payments where channel = 'cash' order by number`);
  // Refused cash that was applied or moved is among the payments.
  await run(`${MOVEMENT}
    select "orgId", "recordedBy", 'payment', amount + "feesIncluded", id, false, "cashCountId", "createdAt"
    from "refusedCash"
    where resolution is null or (resolution = 'returned' and "cashCountId" is not null) order by number`);
  await run(`${MOVEMENT}
    select "orgId", "recordedBy", 'reversal', -(amount + "feesIncluded"), id,
      "cashCountId" is not null and "cashCountId" <> coalesce("reversalCountId", ''), "reversalCountId", "reversedAt"
    from payments where channel = 'cash' and "reversedAt" is not null order by number`);
  await run(`${MOVEMENT}
    select latest."orgId", latest."staffId", 'difference', coalesce(taken.amount, 0) - counts.amount, latest.id, true,
      null, latest."createdAt"
    from (select max(number) as number, sum(counted) as amount from "cashCounts" group by "staffId") as counts
    join "cashCounts" as latest on latest.number = counts.number
    left join (select "staffId", sum(amount) as amount from "cashMovements" where "countId" is not null group by "staffId")
      as taken on taken."staffId" = latest."staffId"
    where coalesce(taken.amount, 0) <> counts.amount`);
}

async function changeColumns({ run, index, engine }: Ddl): Promise<void> {
  const [int, text] = engine === 'sqlite' ? ['integer', 'text'] : ['bigint', 'text collate "C"'];
  await run('drop index "payments_orgId_recordedBy"');
  await run('drop index "payments_orgId_recordedBy_reversedAt"');
  await run('alter table payments drop column "cashCountId"');
  await run('alter table payments drop column "reversalCountId"');
  await run(`alter table payments add column "correctsId" ${text}`);
  await index('payments', ['correctsId'], { unique: true, where: '"correctsId" is not null' });

  await run('alter table "refusedCash" drop column "cashCountId"');
  // Cash may now be for check fees alone. SQLite drops a column's check only with the column.
  await run('alter table "refusedCash" rename column amount to "oldAmount"');
  await run(`alter table "refusedCash" add column amount ${int} not null default 0 check (amount >= 0)`);
  await run('update "refusedCash" set amount = "oldAmount"');
  await run('alter table "refusedCash" drop column "oldAmount"');
  await index('refusedCash', ['accountId'], { where: 'resolution is null' });
}

/** The first release kept a staff member's earlier branches and role only in the audit trail. */
async function keepFormerBranches({ table, db }: Ddl): Promise<void> {
  await table(
    'formerBranches',
    { staffId: 'text references staff (id)', branchId: 'text' },
    { key: ['staffId', 'branchId'] },
  );
  const edits = await db
    .selectFrom('staff')
    .innerJoin('audit', 'audit.entityId', 'staff.id')
    .select(['staff.id', 'staff.orgId', 'audit.before'])
    .where('audit.before', 'is not', null)
    .execute();
  const branches = await db.selectFrom('branches').select(['id', 'orgId']).execute();
  for (const { id: staffId, orgId, before } of edits) {
    const { role = 'officer', branchIds = [] } = JSON.parse(before ?? '{}') as {
      role?: string;
      branchIds?: string[];
    };
    const worked = branches.filter((branch) =>
      role === 'officer' ? branchIds.includes(branch.id) : branch.orgId === orgId,
    );
    for (const { id: branchId } of worked) {
      await db
        .insertInto('formerBranches')
        .values({ staffId, branchId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
}

export async function recordCashMovements(ddl: Ddl): Promise<void> {
  await createTables(ddl);
  await replayCash(ddl);
  await ddl.index('cashMovements', ['sourceId', 'kind'], { unique: true });
  await ddl.index('cashMovements', ['orgId', 'countId', 'staffId']);
  await changeColumns(ddl);
  await keepFormerBranches(ddl);
}
