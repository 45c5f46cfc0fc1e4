import type { SessionClient } from '@tableside/core/sessionClient';
import { SafeArea } from '@tableside/ui/layout';
import { PairedView } from '@tableside/ui/playerView';
import { commonStyles, LoadingState } from '@tableside/ui/primitives';
import { useTheme } from '@tableside/ui/theme';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useKeepAwake } from '../../hooks/index.ts';
import { AppPersonalDevice } from './AppPersonalDevice.tsx';
import { HardwareBackHandler } from './HardwareBackHandler.tsx';
import { JoinScreen } from './JoinScreen.tsx';
import { RescanButton } from './RescanButton.tsx';
import { useSessionClient } from './useSessionClient.ts';

function ClientScreen({ client }: { client: SessionClient }): ReactNode {
  const state = useStore(client.store);
  const isDisplay = state.status === 'paired' && state.replica?.view.device.kind === 'display';
  const { top, right, left } = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: top,
    paddingRight: right,
    paddingLeft: left,
    backgroundColor: useTheme().colors.scrim,
  };
  useKeepAwake(state.status === 'paired');
  if (state.status !== 'paired') return <JoinScreen client={client} state={state} />;

  return (
    <View style={[commonStyles.fill, isDisplay && safeAreaStyle]}>
      <StatusBar barStyle="light-content" hidden={isDisplay} />
      <PairedView
        client={client}
        state={state}
        SafeArea={SafeArea}
        PersonalDevice={AppPersonalDevice}
        BackHandler={HardwareBackHandler}
        menuItems={!state.isConnected && <RescanButton client={client} />}
      />
    </View>
  );
}

export function PlayerModeScreen(): ReactNode {
  const client = useSessionClient();
  return client ? <ClientScreen client={client} /> : <LoadingState />;
}
