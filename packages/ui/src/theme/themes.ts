import type { GameSystemId } from '@tableside/core/gameSystems';
import { FONT_FAMILIES, type FontFamily } from './fonts.ts';

export const MIN_TOUCH_SIZE = 44;
export const SCREEN_PADDING = 12;
export const MOTION_DURATION_MS = 200;

const COMMON_COLORS = {
  success: '#6fcf8e',
  warning: '#f0a04b',
  danger: '#f2695c',
  info: '#7cc4f0',
  condition: '#c3b0f7',
  /** Text and icons on a `success`, `warning`, `danger` or `info` background. */
  onStatus: '#1a0c08',
  scrim: '#000000',
  displayBackground: '#08070a',
};

const DND5E_COLORS = {
  ...COMMON_COLORS,
  background: '#131116',
  surface: '#1d1a21',
  surfaceRaised: '#29252f',
  border: '#37323f',
  text: '#f3eee6',
  textMuted: '#aaa2b0',
  accent: '#e6b35c',
  onAccent: '#221604',
  activeSurface: '#392f29',
  documentBackground: '#f3ead6',
  documentText: '#251c15',
  documentAccent: '#7d2116',
};

export type ThemeColor = keyof typeof DND5E_COLORS;

const PIRATE_BORG_COLORS: Record<ThemeColor, string> = {
  ...COMMON_COLORS,
  background: '#0a1214',
  surface: '#111d20',
  surfaceRaised: '#1a2b2f',
  border: '#294045',
  text: '#f0ead8',
  textMuted: '#98aead',
  accent: '#4fe0c0',
  onAccent: '#04201a',
  activeSurface: '#1a3635',
  documentBackground: '#e9dfc4',
  documentText: '#15130f',
  documentAccent: '#a3201a',
};

export interface Theme {
  colors: Record<ThemeColor, string>;
  borderRadius: number;
  /** The radius of chips, which are pills in one theme and rectangles in the other. */
  chipRadius: number;
  titleFontFamily: FontFamily;
  /** Multiplies title sizes, so that both title fonts appear equally large. */
  titleScale: number;
}

export const THEMES: Record<GameSystemId, Theme> = {
  dnd5e: {
    colors: DND5E_COLORS,
    borderRadius: 14,
    chipRadius: 22,
    titleFontFamily: FONT_FAMILIES.cinzel,
    titleScale: 1,
  },
  pirateborg: {
    colors: PIRATE_BORG_COLORS,
    borderRadius: 4,
    chipRadius: 4,
    titleFontFamily: FONT_FAMILIES.pirataOne,
    titleScale: 1.28,
  },
};
