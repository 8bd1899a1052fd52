import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader speak `text` on mount and whenever it changes. */
export const useAnnouncement = (text: string): void => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
};
