import type { CharacterLink } from '@tableside/core/characterLinks';
import { listUnreadMessages } from '@tableside/core/chat';
import {
  formatDeviceName,
  getTableSession,
  type PairedDevice,
  type TableSession,
} from '@tableside/core/tableSession';
import { useStore } from 'zustand';
import { useAppCore, useTopicQuery } from '../../hooks/index.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useTableState } from '../displayBar/tableHooks.ts';

export const RELATIVE_TIME_INTERVAL_MS = 30_000;

export function useTableSession(): TableSession | undefined {
  return useTopicQuery(['tableSession'], ({ reader }) => getTableSession(reader));
}

export function useConnectedIds(): ReadonlySet<string> {
  return useStore(useAppCore().host.presenceStore);
}

export function usePlayerDevices(): PairedDevice[] {
  return useTableState((state) => state.devices).filter(({ kind }) => kind === 'player');
}

export function useDeviceName(device: PairedDevice): string {
  return useTableState((state) => formatDeviceName(device, state.devices));
}

export function useCharacterLink(deviceId: string): CharacterLink | undefined {
  return useTableState((state) => state.characterLinks.find((link) => link.deviceId === deviceId));
}

export function useUnreadCount(): number {
  const threads = useTableState((state) => state.threads);
  return listUnreadMessages([...threads.values()].flat(), 'gm').length;
}

export function useOpenPairing(): () => void {
  const navigation = useAppNavigation();
  return () =>
    navigation.navigate(
      'Tabs',
      { screen: 'Session', params: { segment: 'pairing' } },
      { pop: true },
    );
}
