import type { PlayerView } from '@tableside/core/playerView';
import { createPlayerView, PREVIEW_RECIPIENT, type TableState } from '@tableside/core/sessionHost';
import type { PairedDevice } from '@tableside/core/tableSession';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useAppCore } from '../../hooks/index.ts';

export function useTableState<Value>(selectValue: (state: TableState) => Value): Value {
  return useStore(useAppCore().host.tableStore, selectValue);
}

/** Returns the table display's view. It skips the samples of a stroke and updates on pen-up. */
export function usePreviewView(): PlayerView {
  const { tableStore } = useAppCore().host;
  const [state, setState] = useState(tableStore.getState);

  useEffect(() => {
    setState(tableStore.getState());
    return tableStore.subscribe((nextState) => {
      if (nextState.liveSceneContent.activeStroke === null) setState(nextState);
    });
  }, [tableStore]);

  return useMemo(() => createPlayerView(state, PREVIEW_RECIPIENT), [state]);
}

export function useConnectedDevices(): PairedDevice[] {
  const devices = useTableState((state) => state.devices);
  const connectedIds = useStore(useAppCore().host.presenceStore);
  return devices.filter(({ id }) => connectedIds.has(id));
}
