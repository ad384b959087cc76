import type { Listed } from '@/hooks/useRead';
import type { TableShape } from '@/utils/table';

/** Only a browser's window is ever wide, so the phone's bundle leaves out tables and their workbook writer. */
export function Table<T>(_props: { list: Listed<T>; shape: TableShape<T> }): null {
  return null;
}
