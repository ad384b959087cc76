import type { Option } from '@/components/base';
import type { Way } from '@/hooks/usePayoutForm';

export const WAYS: Option<Way>[] = [
  { value: 'staff', label: 'Send now' },
  { value: 'customer', label: 'Customer confirms' },
  { value: 'outside', label: 'Already sent' },
];

export const WAY_HINTS: Partial<Record<Way, string>> = {
  staff: 'The money goes at once.',
  customer: 'The money goes when the customer accepts these figures in the app.',
  outside: 'Record a transfer that was made outside the app.',
};
