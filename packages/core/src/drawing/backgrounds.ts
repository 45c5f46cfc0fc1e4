import type { DrawCommand } from './drawCommands.ts';
import { fromFrameOffset, mapUnitVertices, type Frame } from './frames.ts';
import { closeContour, toVertex, type Vertex } from './geometry.ts';
import { UNIT_CIRCLE } from './shapes.ts';

export type SceneBackground = 'parchment' | 'dark' | 'seaChart';

interface BackgroundStyle {
  label: string;
  color: string;
  gridColor: string;
  /** Drawn over `color` and under everything else. */
  commands: readonly DrawCommand[];
}

const COMPASS_ROSE: Frame = { center: { x: 1560, y: 800 }, width: 220, height: 220, rotation: 0 };
const RHUMB_LINE_COUNT = 32;
const RHUMB_LINE_LENGTH = 12_000;
const COMPASS_POINT_COUNT = 8;

function getRoseVertex(turnRatio: number, radius: number): Vertex {
  const frame = { ...COMPASS_ROSE, rotation: 2 * Math.PI * turnRatio };
  return toVertex(fromFrameOffset(frame, { x: radius, y: 0 }));
}

function createSeaChartCommands(): DrawCommand[] {
  const center = toVertex(COMPASS_ROSE.center);
  const rhumbLines = Array.from({ length: RHUMB_LINE_COUNT }, (_, index) => [
    getRoseVertex(index / RHUMB_LINE_COUNT, COMPASS_ROSE.width / 2),
    getRoseVertex(index / RHUMB_LINE_COUNT, RHUMB_LINE_LENGTH),
  ]);
  const createHalfPoints = (side: number): Vertex[][] =>
    Array.from({ length: COMPASS_POINT_COUNT }, (_, index) => [
      center,
      getRoseVertex(index / COMPASS_POINT_COUNT, index % 2 === 0 ? 160 : 100),
      getRoseVertex((index + side / 2) / COMPASS_POINT_COUNT, 42),
    ]);
  const ring = closeContour(mapUnitVertices(COMPASS_ROSE, UNIT_CIRCLE));

  return [
    { contours: rhumbLines, color: '#2f5d5a33', width: 1.5 },
    { contours: [ring], color: '#2f5d5a55', width: 4 },
    { contours: createHalfPoints(1), color: '#7fa39b', width: null },
    { contours: createHalfPoints(-1), color: '#e9f0e2', width: null },
  ];
}

export const SCENE_BACKGROUNDS: Record<SceneBackground, BackgroundStyle> = {
  parchment: { label: 'Parchment', color: '#eee2c2', gridColor: '#4a371c40', commands: [] },
  dark: { label: 'Dark', color: '#34303a', gridColor: '#ffffff30', commands: [] },
  seaChart: {
    label: 'Sea chart',
    color: '#c3dad2',
    gridColor: '#12333240',
    commands: createSeaChartCommands(),
  },
};
