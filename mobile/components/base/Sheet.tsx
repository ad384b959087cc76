import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConfirm } from '@/hooks/useConfirm';
import { DISCARD_QUESTION } from '@/hooks/useLeaveGuard';
import { colors, corners, sizes, space } from '@/theme';
import { IconButton } from './IconButton';
import { InSheetContext } from './inSheet';
import { Overlay } from './Overlay';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** Asks before closing. */
  unsaved?: boolean;
  /** Keeps it open, because closing would not stop what is being sent. */
  busy?: boolean;
  children: ReactNode;
}

/** A short form over the screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, unsaved, busy, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const confirm = useConfirm();
  async function close(): Promise<void> {
    if (busy) return;
    if (!unsaved || (await confirm(DISCARD_QUESTION))) onClose();
  }
  return (
    <Overlay label={title} onClose={close}>
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={close}
        style={styles.scrim}
      />
      <View style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          topInset={top + space.lg}
          handleComponent={null}
          backgroundComponent={null}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          keyboardBlurBehavior="restore"
          style={styles.sheet}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Stack style={[styles.content, { paddingBottom: bottom + space.xl }]}>
              <View style={styles.heading}>
                <Text role="heading" variant="figure" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label="Close" tone="neutral" disabled={busy} onPress={close} />
              </View>
              <InSheetContext value>{children}</InSheetContext>
            </Stack>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center', pointerEvents: 'box-none' },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: corners.dialog,
    borderTopRightRadius: corners.dialog,
  },
  content: { paddingHorizontal: space.xl, paddingTop: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  title: { flex: 1 },
});
