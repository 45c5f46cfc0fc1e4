import type { SceneBackground } from '../../drawing/index.ts';

export const PEN_COLORS = {
  Ink: '#2a1f16',
  Red: '#b3301f',
  Yellow: '#e8b021',
  Green: '#3f7d3a',
  Blue: '#2f6690',
  Violet: '#6b4c9a',
  White: '#ffffff',
};

export function getContrastingPenColor(background: SceneBackground): string {
  return background === 'dark' ? PEN_COLORS.White : PEN_COLORS.Ink;
}

export type ToolId =
  | 'select'
  | 'pan'
  | 'ruler'
  | 'pointer'
  | 'alignGrid'
  | 'pen'
  | 'highlighter'
  | 'line'
  | 'arrow'
  | 'rectangle'
  | 'ellipse'
  | 'polygon'
  | 'text'
  | 'fogBrush'
  | 'fogRectangle'
  | 'fogPolygon'
  | 'eraser';

/** Multipliers of each tool's base size. */
export const TOOL_SIZES = { Fine: 0.5, Medium: 1, Bold: 2, Heavy: 4 };

export interface ToolSettings {
  tool: ToolId;
  color: string;
  /** One of `TOOL_SIZES`. */
  size: number;
  isFilled: boolean;
  fogMode: 'cover' | 'reveal';
}

export const DEFAULT_TOOL_SETTINGS: ToolSettings = {
  tool: 'pen',
  color: PEN_COLORS.Ink,
  size: TOOL_SIZES.Medium,
  isFilled: false,
  fogMode: 'reveal',
};

export const REVEAL_TOOL_SETTINGS: Partial<ToolSettings> = {
  tool: 'fogRectangle',
  fogMode: 'reveal',
};

const NON_MARKING_TOOLS: readonly ToolId[] = ['select', 'pan', 'ruler', 'pointer', 'alignGrid'];

/** Returns whether a resting palm would leave a mark with `tool`. */
export function isMarkingTool(tool: ToolId): boolean {
  return !NON_MARKING_TOOLS.includes(tool);
}
