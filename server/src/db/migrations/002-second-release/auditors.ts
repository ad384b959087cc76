import type { Ddl } from '../../ddl';

export function addReadOnlyFlag(ddl: Ddl): Promise<void> {
  return ddl.run('alter table staff add column "readOnly" boolean not null default false');
}
