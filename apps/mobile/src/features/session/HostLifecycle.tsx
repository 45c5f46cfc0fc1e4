import { useForegroundChange } from '@tableside/ui/layout';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useAppCore, useKeepAwake } from '../../hooks/index.ts';

/** Hosts the table while it is mounted. */
export function HostLifecycle(): null {
  const { host } = useAppCore();

  useEffect(() => {
    void host.start();
    return () => void host.stop();
  }, [host]);

  useForegroundChange((isInForeground) => {
    // iOS can close the listener of a suspended app. Android keeps it, and reports the background
    // for every picker and permission dialog.
    if (isInForeground) void host.start({ keepsListener: Platform.OS === 'android' });
  });

  // The OS suspends the host when the screen locks, and a lost device could then not return.
  useKeepAwake(useStore(host.listenerStore, ({ status }) => status === 'listening'));
  return null;
}
