import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Disc, type IconName, Text } from '@/components/base';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { space, type Tone } from '@/theme';

export interface OutcomeProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** Where a payout stands, and what to do next. */
export function Outcome({ icon, tone, title, message }: OutcomeProps): ReactElement {
  useAnnouncement(title);
  return (
    <Card>
      <View role="status" style={styles.centred}>
        <Disc icon={icon} tone={tone} size={64} />
        <Text variant="figure" center>
          {title}
        </Text>
        <Text variant="caption" center>
          {message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', gap: space.sm } });
