import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { type Failure, isOutOfReach, isRefusal } from '@/services/failure';
import { space } from '@/theme';
import { Button } from './Button';
import { Disc } from './Disc';
import type { IconName } from './Icon';
import { Text } from './Text';

export function LoadingState({ message = 'Loading…' }: { message?: string }): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator size={32} aria-label={message} />
      <Text tone="neutral" center>
        {message}
      </Text>
    </View>
  );
}

export interface EmptyProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ title, message, icon, action }: EmptyProps): ReactElement {
  return (
    <View style={styles.state}>
      {icon && <Disc icon={icon} size={64} />}
      <Text variant="strong" center>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="caption" center>
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

export function ErrorState({ failure, onRetry }: { failure: Failure; onRetry: () => unknown }): ReactElement {
  useAnnouncement(failure.message);
  return (
    <View style={styles.state}>
      <Disc icon={failure.kind === 'refusal' ? 'alert-circle' : 'cloud-offline'} tone="warning" size={64} />
      <Text role="alert" center>
        {failure.message}
      </Text>
      {isOutOfReach(failure) ? (
        <Text variant="caption" center>
          Go back and choose again.
        </Text>
      ) : (
        !isRefusal(failure, 'invalid') && (
          <View style={styles.action}>
            <Button icon="refresh" label="Try again" onPress={onRetry} />
          </View>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.md, padding: space.xxl },
  action: { minWidth: 200, maxWidth: '100%', marginTop: space.xs },
});
