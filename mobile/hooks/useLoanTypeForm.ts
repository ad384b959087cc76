import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import {
  type LoanType,
  loanTypeFields,
  loanTypeOf,
  loanTypeProblems,
  loanTypeRoutes,
  rateFieldOf,
} from '@lending/core';
import { toast } from '@/components/base';
import { checkBody } from '@/utils/validation';
import { useGo } from './useGo';
import { type BodyOf, type RouteForm, useRouteForm } from './useRouteForm';
import { useMe } from './useSession';

/** `rateField` is the form's own, and says which of the two rates is on the screen. */
const formRoute = {
  ...loanTypeRoutes.create,
  body: loanTypeFields.extend({ rateField: z.enum(['monthlyRatePct', 'termRatePct']) }),
};
export type LoanTypeValues = BodyOf<typeof formRoute>;

const NEW_TYPE: DefaultValues<LoanTypeValues> = {
  name: '',
  product: 'cash_loan',
  frequency: 'monthly',
  skipWeekdays: [],
  method: 'flat',
  rateField: 'monthlyRatePct',
  active: true,
};

/** Only flat interest can be for the whole term. */
export function rateFieldIn({
  method,
  rateField,
}: Pick<LoanTypeValues, 'method' | 'rateField'>): LoanTypeValues['rateField'] {
  return method === 'flat' ? rateField : 'monthlyRatePct';
}

/** What a hidden field still holds is not sent. */
function shownOf(values: LoanTypeValues): Partial<LoanTypeValues> {
  const { fee, penalty } = values;
  return {
    [rateFieldIn(values) === 'termRatePct' ? 'monthlyRatePct' : 'termRatePct']: null,
    skipWeekdays: values.frequency === 'daily' ? values.skipWeekdays : [],
    fee: values.product === 'cash_loan' && (fee?.pct ?? fee?.flat) != null ? fee : null,
    penalty: (penalty?.pct ?? penalty?.graceDays) != null ? penalty : null,
  };
}

export function useLoanTypeForm(type?: LoanType): RouteForm<LoanTypeValues> {
  const go = useGo();
  const { maxMonthlyRatePct } = useMe().organization;
  return useRouteForm(formRoute, {
    defaults: type ? { ...type, rateField: rateFieldOf(type) } : NEW_TYPE,
    extra: shownOf,
    check(values) {
      const rateField = rateFieldIn(values);
      if (values[rateField] == null) return { [rateField]: 'Enter a rate' };
      const { data } = loanTypeFields.safeParse(checkBody(loanTypeFields, values).body);
      return data && data.active !== false
        ? loanTypeProblems(loanTypeOf(data), maxMonthlyRatePct)
        : undefined;
    },
    editing: type && { route: loanTypeRoutes.edit, params: { id: type.id }, record: type },
    onSaved({ name }) {
      toast.success(`${name} saved`);
      go.back();
    },
  });
}
