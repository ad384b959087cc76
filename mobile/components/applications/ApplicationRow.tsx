import type { ReactElement } from 'react';
import {
  type Application,
  APPLICATION_STATUS_LABELS,
  type ApplicationStatus,
  formatDay,
  type Product,
  PRODUCT_LABELS,
  termsWords,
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
  const { id, product, termRatePct, monthlyRatePct, instalmentAmount } = application;
  const price = instalmentAmount ? amount(instalmentAmount) : `${termRatePct ?? monthlyRatePct}%`;
  const what = application.itemDescription ?? application.loanTypeName ?? PRODUCT_LABELS[product];
  const day = formatDay(dayOf(application.createdAt));
  const row = {
    amount: amount(application.principal),
    meta: `${termsWords(application)} at ${price} • ${application.imported ? `Imported ${day}` : day}`,
    badge: applicationBadge(application),
    onPress: () => go.open('Application', { id }),
  };
  return inCard ? (
    <MoneyRow {...row} icon={PRODUCT_ICONS[product]} title={what} />
  ) : (
    <EntryCard {...row} title={application.clientName} note={what} />
  );
}
