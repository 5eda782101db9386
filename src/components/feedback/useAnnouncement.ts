import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has a screen reader say the message when it appears or changes, unless its
 * screen is under another. `aria-live` would not do: iOS has no live regions.
 */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useContext(NavigationContext);
  const isInView = useEffectEvent(() => navigation?.isFocused() ?? true);

  useEffect(() => {
    if (message && isInView()) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
