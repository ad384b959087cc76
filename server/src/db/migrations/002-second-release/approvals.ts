import type { Ddl } from '../../ddl';

/** What an approval rested on: who made the application, whose details were checked, and the photos as they were. */
export async function keepWhatWasApproved({ engine, run, table, index }: Ddl): Promise<void> {
  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  await run(`alter table applications add column "takenOverFrom" ${text}`);
  await run('alter table applications add column withdrawn boolean not null default false');
  await run(`alter table plans add column "providerRefusedOn" ${text}`);
  await run(`alter table checks add column "askedAs" ${text}`);
  await run(`alter table checks add column identity ${text} not null default ''`);
  // The first release kept no details with a check. One that a change of them followed stays blank, and matches nobody.
  await run(`update checks set identity =
      (select "searchName" || '|' || "nationalIdKey" || '|' || dob from clients where clients.id = checks."clientId")
    where not exists (select 1 from audit where "entityId" = checks."clientId" and action = 'edited'
      and audit.at > checks."createdAt"
      and (audit.after like '%"fullName":%' or audit.after like '%"nationalId":%' or audit.after like '%"dob":%'))`);

  await table('earlierPhotos', {
    number: 'serial',
    photoId: 'text unique',
    collateralId: 'text references collateral (id)',
    replacedAt: 'text',
    mediaType: 'text',
    bytes: 'blob',
  });
  await index('earlierPhotos', ['collateralId']);
}
