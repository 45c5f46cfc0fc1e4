import { SafeArea } from '@tableside/ui/layout';
import type { ReactNode } from 'react';
import { CanvasPane } from './CanvasPane.tsx';

export function CanvasScreen(): ReactNode {
  return (
    <SafeArea>
      <CanvasPane />
    </SafeArea>
  );
}
