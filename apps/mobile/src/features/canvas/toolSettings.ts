export const PEN_COLORS = {
  Ink: '#2a1f16',
  Red: '#b3301f',
  Orange: '#d9822b',
  Green: '#3f7d3a',
  Blue: '#2f6690',
  Violet: '#6b4c9a',
  White: '#ffffff',
};

export interface ToolSettings {
  tool: 'pen' | 'eraser';
  color: string;
}

export const DEFAULT_TOOL_SETTINGS: ToolSettings = { tool: 'pen', color: PEN_COLORS.Ink };
