import { type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { NavigationContext, NavigationRouteContext, PreventRemoveContext } from '@react-navigation/native';
import { Portal } from 'react-native-paper';
import { ConfirmContext } from '@/hooks/useConfirm';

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

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <PreventRemoveContext value={preventRemove}>
            <ConfirmContext value={confirm}>
              <View role="dialog" aria-modal aria-label={label} style={StyleSheet.absoluteFill}>
                {children}
              </View>
            </ConfirmContext>
          </PreventRemoveContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
