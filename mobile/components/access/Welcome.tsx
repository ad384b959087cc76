import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';
import icon from '@/assets/icon.png';
import { Stack, Text } from '@/components/base';
import { corners, space } from '@/theme';

export function Welcome(): ReactElement {
  return (
    <View style={styles.welcome}>
      <Image source={icon} accessibilityLabel="Lending" style={styles.icon} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="figure">Welcome to Lending</Text>
        <Text variant="caption">Loans, repayments and credit sales</Text>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.lg },
  icon: { width: 64, height: 64, borderRadius: corners.dialog },
  words: { flex: 1 },
});
