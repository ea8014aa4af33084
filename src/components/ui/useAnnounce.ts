import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads the text out when it appears. On a phone, `role="alert"` alone announces nothing. */
export function useAnnounce(text: string | false | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
