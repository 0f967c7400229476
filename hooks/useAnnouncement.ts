import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { OverlayVisibilityContext } from '@/components/overlay/OverlayContext';

/** Tells a screen reader `text` when the caller is shown and whenever it changes. It skips an empty string. */
export function useAnnouncement(text: string): void {
  const isVisible = use(OverlayVisibilityContext);
  useEffect(() => {
    if (isVisible && text) AccessibilityInfo.announceForAccessibility(text);
  }, [isVisible, text]);
}
