import type { Ddl } from '../../ddl';
import { keyOf, rewrite } from './typed-keys';

/** A cancelled loan gives its number up, so that it can be imported again. */
async function keyLoanNumbers(ddl: Ddl): Promise<void> {
  const { run, index, addColumns } = ddl;
  await addColumns('accounts', { loanNoKey: 'text?' });
  await run('update accounts set "loanNoKey" = "loanNo" where "loanNo" is not null');
  await rewrite(ddl, { table: 'accounts', from: 'loanNo', to: 'loanNoKey', plain: 'A-Z0-9' }, keyOf);
  await run('drop index "accounts_orgId_loanNo"');
  await index('accounts', ['orgId', 'loanNoKey', 'loanNo'], {
    unique: true,
    where: '"loanNoKey" is not null and "cancelledAt" is null',
  });
}

export async function createImportTables(ddl: Ddl): Promise<void> {
  await ddl.table('imports', {
    number: 'serial',
    id: 'text unique',
    orgId: 'text',
    loans: 'int',
    members: 'int',
    totalBalance: 'int',
    importedOn: 'text',
    undoneOn: 'text?',
  });
  await ddl.index('imports', ['orgId', 'number']);
  await keyLoanNumbers(ddl);
}
