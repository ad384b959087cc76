import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '@/theme';

const SIZE = 360;
const RADII = [110, 190, 270, 350];

/** Faint rings in the page's corner, like the rim of a coin. */
export function Motif(): ReactElement {
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={SIZE} height={SIZE}>
        {RADII.map((radius) => (
          <Circle
            key={radius}
            cx={SIZE}
            cy={SIZE}
            r={radius - 14}
            fill="none"
            stroke={colors.motif}
            strokeWidth={28}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: 0, bottom: 0, opacity: 0.6, pointerEvents: 'none' },
});
