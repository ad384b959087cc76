import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Day, formatDay } from '@lending/core';
import { Button, EntryCard, Icon } from '@/components/base';
import { TapShield } from '@/components/base/TapShield';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import type { RoundStop } from '@/hooks/useRound';
import { useMe, useMoney } from '@/hooks/useSession';
import { countOf } from '@/utils/plural';

const TAKEN_WORDS = { waiting: 'Not synced', refused: 'Needs attention', sent: 'Received' };

/** Why they are on the list. */
export function reasonFor({ account, promise }: RoundStop, today: Day): string {
  if (promise?.by === today) return 'Promised for today';
  if (promise) return promise.by > today ? `Promised for ${formatDay(promise.by)}` : 'Promise broken';
  return account.daysOverdue > 0 ? `${countOf(account.daysOverdue, 'day')} overdue` : 'Due today';
}

interface Props {
  stop: RoundStop;
  /** The amount that was just taken, while it can be undone. */
  undoable: number | undefined;
  onTake: () => unknown;
  onUndo: () => unknown;
}

/** It keeps its height through every state, so that the next row stays under the thumb. */
export function StopRow({ stop, undoable, onTake, onUndo }: Props): ReactElement {
  const go = useGo();
  const today = useToday();
  const { readOnly } = useMe();
  const { money, amount } = useMoney();
  const { account, expected, taken } = stop;
  const { id, clientName, accountNo } = account;
  const took = taken?.amount ?? undoable;
  const refused = taken?.state === 'refused';

  function action(): ReactElement {
    if (taken)
      return (
        <Icon
          name={refused ? 'alert-circle' : 'checkmark-circle'}
          size={30}
          tone={refused ? 'bad' : 'good'}
        />
      );
    if (undoable === undefined) {
      const name = `Take ${amount(expected)} from ${clientName}`;
      return (
        <Button
          small
          label={`Take ${amount(expected)}`}
          accessibleName={name}
          disabled={readOnly}
          onPress={onTake}
        />
      );
    }
    return (
      <View>
        <Button
          small
          kind="outlined"
          icon="arrow-undo"
          label="Undo"
          accessibleName={`Undo ${clientName}`}
          onPress={onUndo}
        />
        <TapShield />
      </View>
    );
  }

  return (
    <EntryCard
      title={clientName}
      discTone={took === undefined ? undefined : 'good'}
      note={took === undefined ? reasonFor(stop, today) : `Took ${money(took)}`}
      meta={taken ? TAKEN_WORDS[taken.state] : accountNo}
      onPress={() => go.open('Account', { id })}
      actions={<View style={styles.action}>{action()}</View>}
    />
  );
}

const styles = StyleSheet.create({ action: { minWidth: 112, alignItems: 'flex-end' } });
