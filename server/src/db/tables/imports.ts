import type { Day } from '@lending/core';
import type { Generated } from 'kysely';

export interface ImportTables {
  /** One run of an import. The entries that it posted have its id as their `sourceId`. */
  imports: {
    number: Generated<number>;
    id: string;
    orgId: string;
    loans: number;
    members: number;
    totalBalance: number;
    importedOn: Day;
    undoneOn: Day | null;
  };
}
