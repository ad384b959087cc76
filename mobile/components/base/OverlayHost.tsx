import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import without from 'lodash/without';
import { Portal } from 'react-native-paper';

/** The ids of the open overlays, the top one last. */
const OpenOverlays = createContext<[string[], (change: (ids: string[]) => string[]) => void]>([
  [],
  () => undefined,
]);

/** Counts the caller as an open overlay, and says whether a later one covers it. */
export function useIsCovered(): boolean {
  const id = useId();
  const [ids, change] = useContext(OpenOverlays);
  useLayoutEffect(() => {
    change((open) => [...open, id]);
    return () => change((open) => without(open, id));
  }, [change, id]);
  return ids.includes(id) && ids.at(-1) !== id;
}

/** A phone's screen reader would walk on into the screens under a sheet: `aria-modal` hides only iOS siblings. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const overlays = useState<string[]>([]);
  const [ids] = overlays;
  return (
    <OpenOverlays value={overlays}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={ids.length > 0} style={styles.screens}>
          {children}
        </View>
      </Portal.Host>
    </OpenOverlays>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
