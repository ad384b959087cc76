import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface CollateralTables {
  collateral: {
    number: Generated<number>;
    id: string;
    orgId: string;
    clientId: string;
    type: 'land_title' | 'vehicle' | 'household' | 'other';
    description: string;
    searchText: string;
    estimatedValue: number;
    custody: 'held' | 'released' | 'seized';
    custodyReason: string | null;
    /** Changes with the photo, so that no phone shows an old one. */
    photoId: string | null;
    createdAt: Instant;
  };
  collateralPhotos: { collateralId: string; mediaType: string; bytes: Buffer };
  earlierPhotos: {
    number: Generated<number>;
    photoId: string;
    collateralId: string;
    replacedAt: Instant;
    mediaType: string;
    bytes: Buffer;
  };
  pledges: { number: Generated<number>; applicationId: string; collateralId: string };
}
