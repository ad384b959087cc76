import type { Ddl } from '../../ddl';

export async function createAuthenticators(ddl: Ddl): Promise<void> {
  await ddl.table('authenticators', {
    loginId: 'text primary key references logins (id)',
    secret: 'text',
    confirmed: 'bool',
    lastStep: 'int',
    recoveryHashes: 'text',
  });
  await ddl.run(
    'alter table organizations add column "managersNeedAuthenticator" boolean not null default false',
  );
}
