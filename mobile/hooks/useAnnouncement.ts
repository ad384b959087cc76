import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads a message aloud on a phone. In a browser the `alert` role does it. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
