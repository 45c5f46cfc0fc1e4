import type { RollRequest } from '@tableside/core/dice';
import { createTypography, type TextLink, type Typography } from '@tableside/core/richText';
import { createContext } from 'react';

export interface RichTextActions {
  /** Without it, dice are plain text. */
  onRoll?: (request: RollRequest) => void;
  onOpenLink?: (link: TextLink) => void;
}

export interface RichTextOptions extends RichTextActions {
  typography: Typography;
  /** A table on a fixed page shrinks its columns. Elsewhere it scrolls sideways. */
  isPaged?: boolean;
}

export const DEFAULT_TYPOGRAPHY = createTypography(17);

export const RichTextContext = createContext<RichTextOptions>({ typography: DEFAULT_TYPOGRAPHY });
