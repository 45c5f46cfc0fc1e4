import { EmptyState } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';

export function MissingMonster(): ReactNode {
  return (
    <EmptyState
      figure="spyglass"
      title="This monster was deleted"
      message="Choose another from the Bestiary."
    />
  );
}
