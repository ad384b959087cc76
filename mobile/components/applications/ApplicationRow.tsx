import type { ReactElement } from 'react';
import {
  type Application,
  APPLICATION_STATUS_LABELS,
  type ApplicationStatus,
  formatDay,
  type Product,
  PRODUCT_LABELS,
} from '@lending/core';
import { type BadgeProps, EntryCard, type IconName, MoneyRow } from '@/components/base';
import { useClock } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';
import type { Tone } from '@/theme';

export const PRODUCT_ICONS: Record<Product, IconName> = {
  cash_loan: 'cash-outline',
  credit_sale: 'pricetag',
};

const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  draft: 'neutral',
  submitted: 'warning',
  approved: 'accent',
  rejected: 'bad',
  disbursed: 'good',
};

export function applicationBadge({ status, withdrawn }: Application): BadgeProps {
  if (withdrawn) return { label: 'Withdrawn', tone: 'neutral' };
  return { label: APPLICATION_STATUS_LABELS[status], tone: STATUS_TONES[status] };
}

export function termWords(months: number): string {
  return months === 1 ? '1 month' : `${months} months`;
}

/** `inCard` is for a client's own page, which needs no name. */
export function ApplicationRow({
  application,
  inCard,
}: {
  application: Application;
  inCard?: boolean;
}): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const { dayOf } = useClock();
  const { id, product, termMonths, monthlyRatePct } = application;
  const what = application.itemDescription ?? PRODUCT_LABELS[product];
  const day = formatDay(dayOf(application.createdAt));
  const row = {
    amount: amount(application.principal),
    meta: `${termWords(termMonths)} at ${monthlyRatePct}% • ${application.imported ? `Imported ${day}` : day}`,
    badge: applicationBadge(application),
    onPress: () => go.open('Application', { id }),
  };
  return inCard ? (
    <MoneyRow {...row} icon={PRODUCT_ICONS[product]} title={what} />
  ) : (
    <EntryCard {...row} title={application.clientName} note={what} />
  );
}
