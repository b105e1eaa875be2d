import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a screen with steps of its own, where Android's Back would otherwise close the app. */
export function useBackButton(isPastFirstStep: boolean, onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isPastFirstStep || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isPastFirstStep]);
}
