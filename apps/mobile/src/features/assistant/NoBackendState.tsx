import { EmptyState } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';

/** Explains an AI feature in a build without a backend address. */
export function NoBackendState({ children }: { children?: ReactNode }): ReactNode {
  return (
    <EmptyState
      figure="unplugged"
      title="The assistant is unavailable"
      message="This copy of Tableside has no server. Everything else works without it."
    >
      {children}
    </EmptyState>
  );
}
