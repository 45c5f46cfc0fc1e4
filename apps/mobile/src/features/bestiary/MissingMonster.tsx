import { EmptyState } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';

export function MissingMonster(): ReactNode {
  return (
    <EmptyState
      figure="spyglass"
      title="This monster was deleted"
      message="Its statblock is gone, but it can finish any fight that it is in."
    />
  );
}
