import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader speak `text` when it changes on the focused screen. A live region is no
 * substitute: iOS has none, and neither system announces `role="alert"`.
 */
export function useAnnouncement(text: string | null): void {
  const isFocused = useIsFocused();
  const announceText = useEffectEvent((announcement: string) => {
    if (isFocused) AccessibilityInfo.announceForAccessibility(announcement);
  });
  useEffect(() => {
    if (text !== null) announceText(text);
  }, [text]);
}
