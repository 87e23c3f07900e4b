import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Skips the intermediate results of a number that is still being typed. */
const ANNOUNCEMENT_DELAY_MS = 500;

function announceMessage(message: string): void {
  // VoiceOver interrupts the previous announcement unless it is told to queue. The option is iOS-only.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}

/** Sends message to the screen reader on mount and on each change. Live regions would cover Android only. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null) return;
    const timer = setTimeout(() => announceMessage(message), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
