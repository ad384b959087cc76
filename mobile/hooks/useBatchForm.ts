import { useMemo } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { controlTotalProblem, paymentBatchRoutes, type SheetLine, sum } from '@lending/core';
import { newId } from '@/services/ids';
import { useToday } from './useClock';
import { useGo } from './useGo';
import { useLeaveGuard } from './useLeaveGuard';
import { type BodyOf, type RouteForm, useUnguardedForm } from './useRouteForm';
import { useAttemptId } from './useSend';
import { useMoney } from './useSession';

export interface BatchForm {
  form: RouteForm<BodyOf<typeof paymentBatchRoutes.post>>;
  /** One amount for each line of the sheet. An empty one is left out of the batch. */
  amounts: Control<{ amounts: (number | null)[] }>;
  listed: number;
  lineCount: number;
  /** Set while the lines and the total differ. */
  difference: string | null;
}

export function useBatchForm(sheet: readonly SheetLine[]): BatchForm {
  const go = useGo();
  const today = useToday();
  const { currency } = useMoney();
  const [id] = useAttemptId();
  const lineIds = useMemo(() => sheet.map(() => newId()), [sheet]);
  const { control, formState } = useForm<{ amounts: (number | null)[] }>({
    defaultValues: { amounts: sheet.map(({ amount }) => amount || null) },
  });
  const amounts = useWatch({ control, name: 'amounts' });
  const lines = sheet.flatMap(({ clientId, accountId }, index) => {
    const [lineId, amount] = [lineIds[index], amounts[index]];
    return lineId && amount ? { id: lineId, amount, ...(accountId ? { accountId } : { clientId }) } : [];
  });
  const listed = sum(lines.map(({ amount }) => amount));
  const unreadable = sheet.find((_, index) => Number.isNaN(amounts[index]));
  const differenceFrom = (total: number): string | null =>
    Number.isFinite(total) ? controlTotalProblem(listed, total, currency) : null;

  const form = useUnguardedForm(paymentBatchRoutes.post, {
    defaults: { reference: '', paidOn: today },
    extra: { id, lines },
    check: ({ total }) => ({
      lines: unreadable && `Check the amount of ${unreadable.clientName}`,
      total: differenceFrom(total) ?? undefined,
    }),
    onSaved: () => go.replace('Batch', { id }),
  });
  useLeaveGuard(form.unsaved || form.busy || formState.isDirty, form);
  const total = useWatch({ control: form.control, name: 'total' });
  return { form, amounts: control, listed, lineCount: lines.length, difference: differenceFrom(total) };
}
