import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { cashCountRoutes, type CashHolder } from '@lending/core';
import { DividedRows, Notice, Sheet, StatementRow, toast } from '@/components/base';
import { AmountField, SaveButton, TextField } from '@/components/form';
import { useClock } from '@/hooks/useClock';
import { useConfirm } from '@/hooks/useConfirm';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useAttemptId } from '@/hooks/useSend';
import { useMe, useMoney } from '@/hooks/useSession';
import { differenceBadge } from './difference';

interface Props {
  cash: CashHolder;
  /** Carries the typed figure over to a count that someone else saved first. */
  onRecount: (counted: number) => void;
  onClose: () => void;
}

export function CountSheet({ cash, onRecount, onClose }: Props): ReactElement {
  const me = useMe();
  const confirm = useConfirm();
  const { money } = useMoney();
  const { formatInstant } = useClock();
  const [id] = useAttemptId();
  const { staffId, staffName, expected, lastCount } = cash;
  const lastCountId = lastCount?.id ?? null;
  const [lastCountIdAtOpening] = useState(lastCountId);
  const rival = lastCountId !== lastCountIdAtOpening && lastCountId !== id && lastCount;

  function agreesToDifference(counted: number): Promise<boolean> {
    const stays = counted < expected ? 'The rest stays owed' : 'The excess stays on their record';
    return confirm({
      title: `${differenceBadge(counted - expected, money, expected).label}. Save this count?`,
      message: `You counted ${money(counted)}, and ${staffName} should hold ${money(expected)}. ${stays} until it is put right or written off.`,
      action: 'Yes, save it',
      cancel: 'Count again',
    });
  }

  const form = useRouteForm(cashCountRoutes.count, {
    defaults: { note: '' },
    extra: { id, staffId },
    seen: { expected, lastCountId },
    deliver: async (body, plain) =>
      body.counted === expected || lastCountId === id || (await agreesToDifference(body.counted))
        ? plain(body)
        : null,
    onSaved: () => {
      toast.success('Count saved');
      onClose();
    },
  });
  const { control } = form;
  const counted = useWatch({ control, name: 'counted' });
  const typed = Number.isFinite(counted);
  const difference =
    typed && lastCountId !== id ? differenceBadge(counted - expected, money, expected) : null;
  return (
    <Sheet title={`Count for ${staffName}`} unsaved={form.unsaved} busy={form.busy} onClose={onClose}>
      {staffId === me.id && <Notice message="This is your own cash, and the count will say so." />}
      {rival && (
        <Notice
          title={`${rival.countedByName} has just counted ${money(rival.counted)}`}
          message={`Saved ${formatInstant(rival.createdAt)}. Save yours only if it is more cash, handed over since.`}
          action={
            typed && counted !== rival.counted
              ? { label: 'Use my figure instead', onPress: () => onRecount(counted) }
              : undefined
          }
        />
      )}
      {expected < 0 && (
        <Notice message="More was paid out than they held. Before counting, record the cash that they were given to lend." />
      )}
      <DividedRows>
        <StatementRow total label="Expected" value={money(expected)} />
      </DividedRows>
      <AmountField control={control} name="counted" label="Cash counted" />
      {difference && <Notice tone={difference.tone} message={difference.label} />}
      <TextField control={control} name="note" label="Note (optional)" />
      <SaveButton form={form} label="Save count" needsConnection />
    </Sheet>
  );
}
