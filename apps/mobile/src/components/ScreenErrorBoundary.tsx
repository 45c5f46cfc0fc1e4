import { getUserMessage } from '@tableside/core/errors';
import { SafeArea } from '@tableside/ui/layout';
import { Button, EmptyState } from '@tableside/ui/primitives';
import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useServices } from '../hooks/index.ts';

function SegmentFallback({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const message = getUserMessage(error, 'Nothing that you saved has been changed.');
  return (
    <EmptyState figure="broken-shield" title="Something went wrong" message={message}>
      <Button label="Try again" variant="primary" icon={RefreshCw} onPress={resetErrorBoundary} />
    </EmptyState>
  );
}

function ScreenFallback(props: FallbackProps): ReactNode {
  return (
    <SafeArea>
      <SegmentFallback {...props} />
    </SafeArea>
  );
}

interface ScreenErrorBoundaryProps {
  /** Set inside a screen, so that its header and its other segments stay usable. */
  segment?: string;
  children: ReactNode;
}

/** Confines a failure to one screen, so that the host and the display bar keep running. */
export function ScreenErrorBoundary({ segment, children }: ScreenErrorBoundaryProps): ReactNode {
  const { errorReporter } = useServices();
  const { reset: resetFailedQueries } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary
      FallbackComponent={segment === undefined ? ScreenFallback : SegmentFallback}
      resetKeys={[segment]}
      onReset={resetFailedQueries}
      onError={(error) => errorReporter.report(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
