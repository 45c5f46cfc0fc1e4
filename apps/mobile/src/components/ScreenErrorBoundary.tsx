import { UserFacingError } from '@tableside/core/errors';
import { SafeArea } from '@tableside/ui/layout';
import { Button, EmptyState } from '@tableside/ui/primitives';
import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useServices } from '../hooks/index.ts';

function ErrorFallback({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const message =
    error instanceof UserFacingError ? error.message : 'Nothing that you saved has been changed.';
  return (
    <SafeArea>
      <EmptyState figure="broken-shield" title="Something went wrong" message={message}>
        <Button label="Try again" variant="primary" icon={RefreshCw} onPress={resetErrorBoundary} />
      </EmptyState>
    </SafeArea>
  );
}

/** Confines a failure to one screen, so that the host and the display bar keep running. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  const { errorReporter } = useServices();
  const { reset: resetFailedQueries } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary
      FallbackComponent={ErrorFallback}
      onReset={resetFailedQueries}
      onError={(error) => errorReporter.report(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
