import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { clearToSend } from '../../../features/base/transfers/sending';
import { firstReleaseDatabase } from '../../../testing/first-release';
import { migrate } from '../../migrate';
import { connect } from '../../open';

const UNANSWERED = '770a4283-720d-48c3-9d63-d6e7491fd7b7';
const REVERSED = '01adb44f-9e89-4390-bfca-7c6523bf039b';

test("an open payout may have gone already, and whoever changed a waiting client's number is remembered", async () => {
  const store = connect(await firstReleaseDatabase('version-1-history.sql'));
  onTestFinished(store.close);
  const { db } = store;
  const payout = db.selectFrom('payouts').selectAll().where('id', '=', REVERSED);
  const { orgId, clientId, createdBy, createdAt } = await payout.executeTakeFirstOrThrow();
  await sql`update transfers set state = 'pending', tracking = null where id = ${UNANSWERED}`.execute(db);
  await sql`update clients set phone = '+256772999888' where id = ${clientId}`.execute(db);
  await sql`insert into audit ("orgId", "actorKind", "actorId", entity, "entityId", action, at)
    values (${orgId}, 'staff', ${createdBy}, 'client', ${clientId}, 'phone_changed', ${createdAt})`.execute(
    db,
  );

  await migrate(store);
  const transfer = await db
    .selectFrom('transfers')
    .selectAll()
    .where('id', '=', UNANSWERED)
    .executeTakeFirstOrThrow();
  expect(await clearToSend(db, transfer, 'https://gateway.example/mm', new Date(transfer.createdAt))).toBe(
    false,
  );
  expect(
    await db.selectFrom('payouts').selectAll().where('outdatedReason', 'is not', null).execute(),
  ).toMatchObject([{ id: REVERSED, outdatedBy: createdBy }]);
});
