import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Speaks `message` when it appears or changes; on a hidden screen, when that is next shown. On a
 * phone, `role="alert"` alone is silent.
 */
export function useAnnouncement(message) {
  // Undefined outside the navigator.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!message) {
      return;
    }
    if (!navigation || navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(message);
      return;
    }
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      AccessibilityInfo.announceForAccessibility(message);
    });
    return unsubscribe;
  }, [message, navigation]);
}
