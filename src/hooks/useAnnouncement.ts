import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say a text when it appears. */
export const useAnnouncement = (text: string | undefined): void =>
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
