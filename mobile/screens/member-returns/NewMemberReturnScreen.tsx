import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  addDays,
  addMonths,
  type Day,
  endOfMonth,
  isPotHidden,
  MAX_RETURN_MONTHS,
  memberReturnRoutes,
  monthOf,
  periodWords,
  potNameOf,
  POTS,
  RETURN_BASES,
  returnProblems,
  startOfMonth,
} from '@lending/core';
import { MonthStepper, Page, Text } from '@/components/base';
import { AmountField, ChoiceField, RateField, SaveButton, WholeNumberField } from '@/components/form';
import { BASIS_WORDS } from '@/components/member-returns/returnWords';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useAttemptId } from '@/hooks/useSend';
import { useMe } from '@/hooks/useSession';

const MONTHS = `Enter 1 to ${MAX_RETURN_MONTHS} months`;
const monthsField = z.int(MONTHS).min(1, MONTHS).max(MAX_RETURN_MONTHS, MONTHS);
const { declare } = memberReturnRoutes;
/** People count a period back from its last month, so the form asks for that and works out `from`. */
const formRoute = { ...declare, body: declare.body.extend({ months: monthsField }) };

const BASES = RETURN_BASES.map((value) => ({ value, label: BASIS_WORDS[value].label }));

function firstDayOf(to: Day, months: number): Day {
  return addMonths(startOfMonth(to), 1 - (monthsField.safeParse(months).data ?? 1));
}

export function NewMemberReturnScreen(): ReactElement {
  const go = useGo();
  const today = useToday();
  const { organization } = useMe();
  const [id] = useAttemptId();
  const latest = addDays(startOfMonth(today), -1);
  const form = useRouteForm(formRoute, {
    query: { brief: 'true' },
    defaults: { basis: 'monthly', to: latest, months: 12 },
    extra: ({ basis, to, months }) => ({
      id,
      from: firstDayOf(to, months),
      ...(basis === 'pool' ? { yearlyRatePct: null } : { pool: null }),
    }),
    check: (values) => returnProblems(values, today),
    onSaved: () => go.replace('MemberReturn', { id }),
  });
  const { control, setValue } = form;
  const [basis, to, months] = useWatch({ control, name: ['basis', 'to', 'months'] });
  const pots = POTS.filter((pot) => !isPotHidden(organization, pot));
  return (
    <Page
      title="New return"
      footer={<SaveButton form={form} label="See each member's figure" needsConnection />}
    >
      <ChoiceField
        control={control}
        name="pot"
        label="Paid on"
        options={pots.map((value) => ({ value, label: potNameOf(organization, value) }))}
      />
      <Text variant="label">Up to the end of</Text>
      <MonthStepper
        month={monthOf(to)}
        latest={monthOf(latest)}
        onChange={(month) => setValue('to', endOfMonth(`${month}-01`))}
      />
      <WholeNumberField
        control={control}
        name="months"
        label="Number of months"
        hint={periodWords({ from: firstDayOf(to, months), to })}
      />
      <ChoiceField
        control={control}
        name="basis"
        label="Worked out as"
        hint={BASIS_WORDS[basis].hint}
        options={BASES}
      />
      {basis === 'pool' ? (
        <AmountField control={control} name="pool" label="Sum to share" />
      ) : (
        <RateField control={control} name="yearlyRatePct" label="Rate for a year" />
      )}
      <RateField control={control} name="taxPct" label="Tax withheld (optional)" />
    </Page>
  );
}
