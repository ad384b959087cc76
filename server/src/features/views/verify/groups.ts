/** Gives a look-up from a key to the rows that have it, in their order. */
export function groupedBy<T, K extends keyof T>(rows: readonly T[], column: K): (key: T[K]) => T[] {
  const groups = new Map<T[K], T[]>();
  for (const row of rows) {
    const group = groups.get(row[column]);
    if (group) group.push(row);
    else groups.set(row[column], [row]);
  }
  return (key) => groups.get(key) ?? [];
}
