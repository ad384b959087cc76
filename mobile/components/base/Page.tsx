import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import min from 'lodash/min';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePull } from '@/hooks/usePull';
import type { Reading } from '@/hooks/useRead';
import { useWide } from '@/hooks/useWide';
import { colors, corners, shadows, sizes, space } from '@/theme';
import { Motif } from './Motif';
import { OfflineBanner } from './OfflineBanner';
import { type HeaderProps, PageHeader } from './PageHeader';
import { Stack } from './Stack';
import { TapShield } from './TapShield';

interface Props extends HeaderProps {
  children?: ReactNode;
  /** What the page shows: pulling down reads these again, and the Offline banner gives their age. */
  reads?: Pick<Reading<unknown>, 'fetchedAt' | 'refresh'>[];
  /** False where a list inside does the scrolling. */
  scroll?: boolean;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Fills a wide window, for a table. */
  broad?: boolean;
}

export function Page({ children, reads = [], scroll = true, footer, broad, ...header }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const wide = useWide();
  const pull = usePull(reads);
  const bottomInset = tabBarHeight ? 0 : insets.bottom;
  // The footer rides on the keyboard, and hides this much more of the screen than the keyboard alone.
  const covered = footer ? footerHeight - bottomInset : 0;

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: footer ? 0 : bottomInset }]}>
      <Motif />
      <View style={[styles.column, wide && broad && styles.broad]}>
        <Stack gap="sm" style={styles.top}>
          <PageHeader {...header} />
          <OfflineBanner fetchedAt={min(reads.map((read) => read.fetchedAt))} />
        </Stack>
        {scroll ? (
          <KeyboardAwareScrollView
            bottomOffset={covered + ERROR_ROOM}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            refreshControl={
              reads.length > 0 && Platform.OS !== 'web' ? <RefreshControl {...pull} /> : undefined
            }
          >
            <Stack style={styles.body}>{children}</Stack>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {footer ? (
          <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={[styles.footer, { paddingBottom: space.md + bottomInset }]}
            >
              {footer}
              <TapShield />
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

/** Kept clear under the focused field, for its error. */
const ERROR_ROOM = 64;

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  broad: { maxWidth: '100%' },
  top: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
  body: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xxl },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopLeftRadius: corners.dialog,
    borderTopRightRadius: corners.dialog,
    backgroundColor: colors.card,
    boxShadow: shadows.footer,
  },
});
