import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AuditEntry, Branch } from '@lending/core';
import { Disc, Icon, type IconName, Text, Touchable } from '@/components/base';
import { rowDivider } from '@/components/base/Card';
import { useClock } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useSession';
import { colors, space } from '@/theme';
import { authorOf, changesOf, titleOf } from '@/utils/auditWords';

const ICONS: Record<string, IconName> = {
  account: 'wallet',
  application: 'document-text',
  branch: 'business',
  check: 'speedometer',
  client: 'person',
  collateral: 'shield-checkmark',
  organization: 'briefcase',
  staff: 'id-card',
};
const WORTH_A_LOOK = /^(locked|defaulted|deactivated|refused|failed|mismatched|.*reversed)$/;

interface Props {
  entry: AuditEntry;
  branches: Branch[] | undefined;
  /** Left out in the history of the record itself. */
  withSubject?: boolean;
  onPress?: () => void;
}

export function AuditRow({ entry, branches, withSubject, onPress }: Props): ReactElement {
  const { subject } = entry;
  const { money } = useMoney();
  const { formatInstant } = useClock();
  const branchName = (id: string): string =>
    branches?.find((branch) => branch.id === id)?.name ?? 'Another branch';
  const lines = [
    ...(entry.reason ? [`Reason: ${entry.reason}`] : []),
    ...changesOf(entry, { money, formatInstant, branchName }),
  ];
  const content = (
    <>
      <Disc
        size={36}
        icon={ICONS[entry.entity] ?? 'cash-outline'}
        tone={WORTH_A_LOOK.test(entry.action) ? 'warning' : 'neutral'}
      />
      <View style={styles.words}>
        <Text variant="strong">{titleOf(entry)}</Text>
        {withSubject && subject && subject.id !== entry.actorId && (
          <Text variant="label">{subject.name}</Text>
        )}
        {lines.length > 0 && <Text variant="caption">{lines.join('\n')}</Text>}
        <Text variant="meta">{`${authorOf(entry)} • ${formatInstant(entry.at)}`}</Text>
      </View>
      {onPress && <Icon name="chevron-forward" color={colors.textThird} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={[styles.row, rowDivider]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, rowDivider]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
});
