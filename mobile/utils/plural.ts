import { groupThousands } from '@lending/core';

/** "1 day", "3 days" */
export function countOf(count: number, noun: string): string {
  return `${groupThousands(count)} ${noun}${count === 1 ? '' : 's'}`;
}
