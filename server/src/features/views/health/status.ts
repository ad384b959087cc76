import { HOUR_MS, type Organization, type ServerStatus, SUBJECTS } from '@lending/core';
import { futureFrom } from '../../../clock';
import type { Context } from '../../../context';
import { readOutcome } from '../../../db/outcomes';
import type { Db } from '../../../db/tables';
import { examineLender } from './lender-findings';
import { examineServer } from './server-findings';

/** One is taken early in each day, and may take a while. */
const BACKUP_OVERDUE_MS = 26 * HOUR_MS;

const CAUSES = {
  no_room: "There was not enough room on the server's disk.",
  other: "The server's log gives the cause.",
};

/** Money entered while the server's clock ran ahead. It keeps that date, and is in no report until then. */
export async function findFutureEntries(
  db: Db,
  orgId: string,
  now: Date,
): Promise<ServerStatus['futureEntries']> {
  return db
    .selectFrom('journal')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.max<string | null>('createdAt').as('latestAt'),
    ])
    .where('orgId', '=', orgId)
    .where('createdAt', '>', futureFrom(now))
    .executeTakeFirstOrThrow();
}

export async function readServerStatus(context: Context, organization: Organization): Promise<ServerStatus> {
  const { store, clock } = context;
  const now = clock.now();
  const takenAt = (await readOutcome(store.db, 'taken'))?.at ?? null;
  const failure = await readOutcome(store.db, 'failed');
  const backup = {
    takenAt,
    overdue: !takenAt || now.getTime() - Date.parse(takenAt) > BACKUP_OVERDUE_MS,
    failure:
      failure && failure.at > (takenAt ?? '') ? { at: failure.at, message: CAUSES[failure.cause] } : null,
  };
  const futureEntries = await findFutureEntries(store.reader, organization.id, now);
  const verdicts = {
    ...(await examineServer(context, organization, backup)),
    ...(await examineLender(context, organization.id, futureEntries)),
  };
  return { backup, futureEntries, findings: SUBJECTS.map((subject) => ({ subject, ...verdicts[subject] })) };
}
