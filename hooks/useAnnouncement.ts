import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Tells a screen reader `text` on mount and whenever it changes. An empty string is not announced. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
