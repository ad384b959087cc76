import type { Ddl } from '../../ddl';

export async function createCollateralTables({ table, index }: Ddl): Promise<void> {
  await table('collateral', {
    number: 'serial',
    id: 'text unique',
    orgId: 'text',
    clientId: 'text references clients (id)',
    type: 'text',
    description: 'text',
    estimatedValue: 'int',
    custody: 'text',
    custodyReason: 'text?',
    photoId: 'text?',
    createdAt: 'text',
  });
  await index('collateral', ['orgId', 'number']);
  await index('collateral', ['clientId', 'number']);

  await table('collateralPhotos', {
    collateralId: 'text primary key references collateral (id)',
    mediaType: 'text',
    bytes: 'blob',
  });

  await table('pledges', {
    number: 'serial',
    applicationId: 'text references applications (id)',
    collateralId: 'text references collateral (id)',
  });
  await index('pledges', ['applicationId', 'collateralId'], { unique: true });
  await index('pledges', ['collateralId']);
}
