import type { Unsubscribe } from '@tableside/core/services';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

export function subscribeToAndroidBack(listener: () => void): Unsubscribe {
  if (Platform.OS !== 'android') return () => {};
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

/** Supplies the device's back action: Android's back gesture, or Escape on a desktop. */
export const BackActionContext = createContext(subscribeToAndroidBack);

/** Consumes the back action. The component that mounted last receives it. */
export function useBackHandler(onBack: () => void): void {
  const subscribeToBack = use(BackActionContext);
  const handleBack = useEffectEvent(onBack);
  useEffect(() => subscribeToBack(() => handleBack()), [subscribeToBack]);
}
