import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The browser's modal keeps the keyboard inside and closes on Escape. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  // A sheet under a question loses its role but stays in the page, where a screen reader would wander into it.
  useEffect(() => {
    const covered = document.querySelector('[role=dialog]');
    covered?.setAttribute('inert', '');
    return () => covered?.removeAttribute('inert');
  }, []);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
