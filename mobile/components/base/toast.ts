import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function show(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 6_000 : 3_000 });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  clear: (): void => Toast.hide(),
  success: (message: string): void => show('success', message),
  error: (message: string): void => show('error', message),
};
