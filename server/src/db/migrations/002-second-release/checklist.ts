import type { Ddl } from '../../ddl';

export function createChecklist(ddl: Ddl): Promise<void> {
  return ddl.table(
    'checklistSteps',
    { orgId: 'text references organizations (id)', step: 'text' },
    { key: ['orgId', 'step'] },
  );
}
