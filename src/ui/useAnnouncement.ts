import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver say `news` when it appears or changes. On Android, `aria-live` does that. */
export function useAnnouncement(news: string | undefined): void {
  useEffect(() => {
    if (news && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(news);
  }, [news]);
}
