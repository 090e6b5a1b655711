import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Speaks `message` when it appears or changes, unless its screen is hidden. On a phone,
 * `role="alert"` alone is silent.
 */
export function useAnnouncement(message) {
  // Undefined outside the navigator.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message && (!navigation || navigation.isFocused())) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
