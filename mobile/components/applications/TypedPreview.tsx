import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { LoanType } from '@lending/core';
import { Card, Text } from '@/components/base';
import { useToday } from '@/hooks/useClock';
import { useMe } from '@/hooks/useSession';
import { type ApplicationValues, offerOf, TERM_NAMES, type TypedTerms } from '@/utils/typedTerms';
import { PricedSchedule } from './SchedulePreview';

/** Follows a form's terms a moment behind the typing, which it would otherwise hold up. */
export function TypedPreview({
  control,
  type,
}: {
  control: Control<ApplicationValues>;
  type: LoanType | null;
}): ReactElement {
  const today = useToday();
  const { organization } = useMe();
  const typed = useDeferredValue(useWatch({ control, name: TERM_NAMES }));
  const offer = useMemo(() => {
    const values = Object.fromEntries(TERM_NAMES.map((name, index) => [name, typed[index]])) as TypedTerms;
    return offerOf(values, type, organization, today);
  }, [typed, type, organization, today]);
  if (offer?.ok) return <PricedSchedule terms={offer.terms} price={offer.price} />;
  const problem = Object.values(offer?.problems ?? {})[0];
  const prompt = type
    ? 'Enter the amount and the number of payments to see the instalments.'
    : 'Enter the principal, a term of 1 to 60 months and a rate of 0 to 30% to see the instalments.';
  return (
    <Card title="Schedule preview">
      <Text variant="caption">{problem ? `No schedule yet. ${problem}.` : prompt}</Text>
    </Card>
  );
}
