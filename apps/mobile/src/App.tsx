import { ArtProvider } from '@tableside/ui/art';
import { ClockContext } from '@tableside/ui/countdown';
import { DocumentRenderer, DocumentRendererContext } from '@tableside/ui/handout';
import { ReanimatedEntrance } from '@tableside/ui/layout';
import { commonStyles, EntranceContext, HapticsContext } from '@tableside/ui/primitives';
import { SceneRendererContext } from '@tableside/ui/scene';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppCoreProvider } from './app/AppCoreProvider.tsx';
import { AppShell } from './app/AppShell.tsx';
import { SlotsContext, type Slots } from './app/slots.ts';
import { ScreenErrorBoundary } from './components/ScreenErrorBoundary.tsx';
import { SkiaRenderer } from './features/canvas/rendering/SkiaRenderer.tsx';
import { ServicesContext } from './hooks/index.ts';
import type { Services } from './services/services.ts';

export type * from './services/services.ts';

interface AppProps {
  services: Services;
  slots?: Slots;
}

export function App({ services, slots = {} }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView style={commonStyles.fill}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <SlotsContext value={slots}>
              <HapticsContext value={services.haptics}>
                <EntranceContext value={ReanimatedEntrance}>
                  <SceneRendererContext value={SkiaRenderer}>
                    <ArtProvider
                      figurePaths={services.figurePaths}
                      getImageUri={services.fileStore.getUri}
                    >
                      <ScreenErrorBoundary>
                        <AppCoreProvider>
                          <DocumentRendererContext value={DocumentRenderer}>
                            <ClockContext value={services.clock}>
                              <AppShell />
                            </ClockContext>
                          </DocumentRendererContext>
                        </AppCoreProvider>
                      </ScreenErrorBoundary>
                    </ArtProvider>
                  </SceneRendererContext>
                </EntranceContext>
              </HapticsContext>
            </SlotsContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
