import { stringify } from 'csv-stringify/sync';
import { COLUMNS } from './columns';

export function templateCsv(): string {
  return stringify([Object.values(COLUMNS)], { bom: true, record_delimiter: 'windows' });
}
