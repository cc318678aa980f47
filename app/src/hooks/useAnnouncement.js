import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has a phone's screen reader say `text` whenever it changes. In a browser the
 * element that shows the text does that, with the role `alert` or `status`.
 */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
