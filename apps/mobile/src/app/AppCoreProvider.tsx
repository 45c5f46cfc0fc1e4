import { openAppCore, type AppCore } from '@tableside/core/appCore';
import { SafeArea } from '@tableside/ui/layout';
import { LoadingState } from '@tableside/ui/primitives';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppCoreContext, useServices } from '../hooks/index.ts';
import { createQueryClient } from './createQueryClient.ts';
import { useThemeFonts } from './useThemeFonts.ts';

interface OpenedCore {
  core: AppCore;
  queryClient: QueryClient;
}

/** Opens the database and loads the fonts before it renders `children`. */
export function AppCoreProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const areFontsReady = useThemeFonts();
  const [opened, setOpened] = useState<OpenedCore | null>(null);

  useEffect(() => {
    const pendingCore = openAppCore(services).then((core) => {
      setOpened({ core, queryClient: createQueryClient(core.changeBus) });
      return core;
    }, showBoundary);

    return () => {
      pendingCore.then((core) => core?.close()).catch(services.errorReporter.report);
    };
  }, [services, showBoundary]);

  if (opened === null || !areFontsReady) {
    return (
      <SafeArea>
        <LoadingState />
      </SafeArea>
    );
  }

  return (
    <AppCoreContext value={opened.core}>
      <QueryClientProvider client={opened.queryClient}>{children}</QueryClientProvider>
    </AppCoreContext>
  );
}
