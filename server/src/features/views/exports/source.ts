import type { Organization, SlippingBy } from '@lending/core';
import type { Db } from '../../../db/tables';
import type { Asked } from '../reports/asked';

/** What every export is made from. */
export interface Source extends Asked {
  db: Db;
  organization: Organization;
  nameOf(kind: SlippingBy, id: string | null): string | null;
}
