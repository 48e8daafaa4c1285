import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes screen readers speak `message` on mount and on each change, unless it
 * is falsy. It replaces aria-live, which VoiceOver ignores.
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
