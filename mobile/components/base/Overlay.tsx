import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { NavigationContext, NavigationRouteContext, PreventRemoveContext } from '@react-navigation/native';
import { Portal } from 'react-native-paper';
import { ConfirmContext } from '@/hooks/useConfirm';
import { useIsCovered } from './OverlayHost';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Draws above every screen. A portal, because iOS cannot show two unrelated native modals at once. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const preventRemove = useContext(PreventRemoveContext);
  const confirm = useContext(ConfirmContext);
  const covered = useIsCovered();

  // A phone's keyboard would stay up for the field underneath, and hide whatever opens.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  // Android asks the newest listener first, so listening again on a redraw would jump ahead of a later overlay.
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <PreventRemoveContext value={preventRemove}>
            <ConfirmContext value={confirm}>
              <View
                role="dialog"
                aria-modal
                aria-label={label}
                aria-hidden={covered}
                onAccessibilityEscape={onClose}
                style={StyleSheet.absoluteFill}
              >
                {children}
              </View>
            </ConfirmContext>
          </PreventRemoveContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
