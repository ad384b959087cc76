import { countOf } from '@/utils/plural';

/** Such as "3 loans and 40 members". */
export function contentsOf({ loans, members }: { loans: number; members: number }): string {
  const parts = [
    (loans > 0 || members === 0) && countOf(loans, 'loan'),
    members > 0 && countOf(members, 'member'),
  ];
  return parts.filter(Boolean).join(' and ');
}
