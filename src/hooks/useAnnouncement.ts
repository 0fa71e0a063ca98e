import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say a message as it appears: iOS has no live regions. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
