import type { PlayerView } from '@tableside/core/playerView';
import { systemClock } from '@tableside/core/services';
import { createPlayerView, PREVIEW_RECIPIENT, type TableState } from '@tableside/core/sessionHost';
import type { PairedDevice } from '@tableside/core/tableSession';
import { createRestartableTimer } from '@tableside/core/timing';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useAppCore } from '../../hooks/index.ts';

const PREVIEW_DEBOUNCE_MS = 120;

export function useTableState<Value>(selectValue: (state: TableState) => Value): Value {
  return useStore(useAppCore().host.tableStore, selectValue);
}

/** Returns the table display's view. It is debounced, so that the host serves players first. */
export function usePreviewView(): PlayerView {
  const { tableStore } = useAppCore().host;
  const [state, setState] = useState(tableStore.getState);

  useEffect(() => {
    setState(tableStore.getState());
    const timer = createRestartableTimer(systemClock, () => setState(tableStore.getState()));
    const unsubscribe = tableStore.subscribe(({ liveSceneContent }) => {
      if (liveSceneContent.activeStroke === null) timer.start(PREVIEW_DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      timer.cancel();
    };
  }, [tableStore]);

  return useMemo(() => createPlayerView(state, PREVIEW_RECIPIENT), [state]);
}

export function useConnectedDevices(): PairedDevice[] {
  const devices = useTableState((state) => state.devices);
  const connectedIds = useStore(useAppCore().host.presenceStore);
  return devices.filter(({ id }) => connectedIds.has(id));
}
