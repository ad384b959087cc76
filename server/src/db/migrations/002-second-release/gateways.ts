import type { Ddl } from '../../ddl';

export async function extendGatewayTables({ run, table, index }: Ddl): Promise<void> {
  await run('alter table transfers add column "sentAt" text');
  await run('alter table transfers add column "raisedAt" text');
  // The first release kept no record of sending, and gave a payout a "sendBy" only when it asked a manager.
  await run(
    `update transfers set "sentAt" = "createdAt", "raisedAt" = "sendBy" where direction = 'payout' and state in ('pending', 'verifying')`,
  );
  await table(
    'provedGateways',
    {
      orgId: 'text references organizations (id)',
      baseUrl: 'text',
      provedAt: 'text',
    },
    { key: ['orgId', 'baseUrl'] },
  );

  await run('alter table payouts add column "outdatedReason" text');
  await run('alter table payouts add column "outdatedBy" text');
  await run(`
    update payouts set "outdatedReason" = 'The client''s phone number changed', "outdatedBy" = (
      select case when "actorKind" = 'staff' then "actorId" end from audit
      where "entityId" = payouts."clientId" and action = 'phone_changed' order by number desc limit 1)
    where "accountId" in (
      select a.id from accounts a
      join applications p on p.id = a."applicationId" join clients c on c.id = a."clientId"
      where a.status <> 'closed' and p."walletPhone" <> c.phone)`);

  await run('drop index "sms_priority_nextAttemptAt_number"');
  await index('sms', ['priority', 'orgId', 'nextAttemptAt', 'number'], {
    where: '"nextAttemptAt" is not null',
  });
}
