import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a step that is not a route. While `isEnabled`, the button calls `onBack` instead of leaving the screen. */
export function useAndroidBackButton(isEnabled: boolean, onBack: () => void): void {
  const isListening = useIsFocused() && isEnabled && Platform.OS === 'android';
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isListening) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isListening]);
}
