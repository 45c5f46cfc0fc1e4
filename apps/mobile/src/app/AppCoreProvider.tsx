import { SafeArea } from '@tableside/ui/layout';
import { LoadingState } from '@tableside/ui/primitives';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { RecoveryScreen } from '../features/backups/RecoveryScreen.tsx';
import { ReopenContext } from '../features/backups/reopenContext.ts';
import { AppCoreContext } from '../hooks/index.ts';
import { useAppCoreLifecycle } from './useAppCoreLifecycle.ts';
import { useThemeFonts } from './useThemeFonts.ts';

/** Opens the database and loads the fonts before it renders `children`. */
export function AppCoreProvider({ children }: { children: ReactNode }): ReactNode {
  const areFontsReady = useThemeFonts();
  const { result, reopenApp } = useAppCoreLifecycle();

  if (result === null || !areFontsReady) {
    return (
      <SafeArea>
        <LoadingState />
      </SafeArea>
    );
  }

  return (
    <ReopenContext value={{ reopenApp, outcome: result.outcome }}>
      {result.core === null ? (
        <RecoveryScreen error={result.error} />
      ) : (
        <AppCoreContext value={result.core}>
          <QueryClientProvider client={result.queryClient}>{children}</QueryClientProvider>
        </AppCoreContext>
      )}
    </ReopenContext>
  );
}
