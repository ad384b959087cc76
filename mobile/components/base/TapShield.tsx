import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

const PAUSE_MS = 500;

/**
 * Covers its parent from when it appears, or the screen comes to the front, until tapping pauses. Every screen has its main
 * button in the same place, so a double tap on "Record payment" would otherwise also press "Save payment".
 */
export function TapShield(): ReactElement | null {
  const focused = useIsFocused();
  const [taps, setTaps] = useState(0);
  const [paused, setPaused] = useState(false);
  useEffect(() => {
    if (!focused) return undefined;
    const timer = setTimeout(() => setPaused(true), PAUSE_MS);
    return () => {
      clearTimeout(timer);
      setPaused(false);
    };
  }, [focused, taps]);

  if (paused) return null;
  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => setTaps((count) => count + 1)}
    />
  );
}
