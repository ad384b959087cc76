import type { BadgeProps } from '@/components/base';
import type { QueuedCash } from '@/services/storedQueue';

/** For one payment, or for an account's payments together. */
export function queuedBadge(...items: QueuedCash[]): Required<BadgeProps> {
  return items.some(({ refusal }) => refusal)
    ? { label: 'Needs attention', tone: 'bad', icon: 'alert-circle' }
    : { label: 'Not synced', tone: 'warning', icon: 'cloud-offline' };
}

export function refusalWords({ refusal }: QueuedCash): string | undefined {
  if (!refusal || refusal.kept) return refusal?.message;
  return `${refusal.message.replace(/\.$/, '')}. Keep the cash and show this to a manager.`;
}
