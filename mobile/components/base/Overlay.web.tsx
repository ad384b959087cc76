import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The browser's modal keeps the keyboard inside and closes on Escape. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
