import type { PlayerHandout } from '@tableside/core/handouts';
import { createContext, type ComponentType } from 'react';

export interface DocumentRendererProps {
  handout: PlayerHandout;
  /** A table display shows the GM's page. A personal device scrolls through the whole document. */
  isPaged: boolean;
}

/** Supplies `DocumentRenderer`, which the display page loads after its first picture. */
export const DocumentRendererContext = createContext<ComponentType<DocumentRendererProps>>(
  () => null,
);
