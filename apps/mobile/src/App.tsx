import { commonStyles } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppCoreProvider } from './app/AppCoreProvider.tsx';
import { AppShell } from './app/AppShell.tsx';
import { ServicesProvider } from './app/ServicesProvider.tsx';
import { SlotsContext, type Slots } from './app/slots.ts';
import { ScreenErrorBoundary } from './components/ScreenErrorBoundary.tsx';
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
          <ServicesProvider services={services}>
            <SlotsContext value={slots}>
              <ScreenErrorBoundary>
                <AppCoreProvider>
                  <AppShell />
                </AppCoreProvider>
              </ScreenErrorBoundary>
            </SlotsContext>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
