import { DEFAULT_GAME_SYSTEM_ID } from '@tableside/core/gameSystems';
import type { DeviceProfile, Invitation } from '@tableside/core/pairing';
import type { SessionClient } from '@tableside/core/sessionClient';
import { PairedView } from '@tableside/ui/playerView';
import { EntranceContext } from '@tableside/ui/primitives';
import { SceneRendererContext } from '@tableside/ui/scene';
import { ThemeProvider } from '@tableside/ui/theme';
import { Fragment, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { BrowserJoin } from './BrowserJoin.tsx';
import { CssEntrance } from './CssEntrance.tsx';
import { FullScreenButton } from './FullScreenButton.tsx';
import { HistoryBackHandler } from './HistoryBackHandler.tsx';
import { KeepAwakePrompt } from './KeepAwakePrompt.tsx';
import { LazyPersonalDevice } from './personalDevice/LazyPersonalDevice.tsx';
import { Canvas2dRenderer } from './scene/Canvas2dRenderer.tsx';

interface DisplayPageProps {
  client: SessionClient;
  /** Null if the address was typed. */
  invitation: Invitation | null;
}

export function DisplayPage({ client, invitation }: DisplayPageProps): ReactNode {
  const state = useStore(client.store);
  const [previousProfile, setPreviousProfile] = useState<DeviceProfile | null>(null);
  const liveView = state.status === 'paired' && state.isConnected ? state.replica?.view : undefined;
  if (liveView && liveView.device !== previousProfile) setPreviousProfile(liveView.device);

  return (
    <ThemeProvider systemId={invitation?.sys ?? DEFAULT_GAME_SYSTEM_ID}>
      <SceneRendererContext value={Canvas2dRenderer}>
        <EntranceContext value={CssEntrance}>
          {state.status === 'paired' ? (
            <PairedView
              client={client}
              state={state}
              SafeArea={Fragment}
              PersonalDevice={LazyPersonalDevice}
              BackHandler={HistoryBackHandler}
              menuItems={<FullScreenButton />}
            />
          ) : (
            <BrowserJoin
              client={client}
              state={state}
              invitedCode={invitation?.sessionCode ?? null}
              previousProfile={previousProfile}
            />
          )}
          {liveView?.device.kind === 'display' && !liveView.isBlanked && <KeepAwakePrompt />}
        </EntranceContext>
      </SceneRendererContext>
    </ThemeProvider>
  );
}
