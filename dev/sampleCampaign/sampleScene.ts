import type { AppCore } from '@tableside/core/appCore';
import type { Campaign } from '@tableside/core/campaign';
import { createScene, setLiveScene } from '@tableside/core/canvas';
import type { Stroke, StrokePoint } from '@tableside/core/drawing';

type Vertex = [x: number, y: number];

const SAMPLES_PER_EDGE = 16;

function createStroke(id: string, color: string, vertices: Vertex[]): Stroke {
  const points = vertices.slice(1).flatMap(([endX, endY], edgeIndex) => {
    const [startX, startY] = vertices[edgeIndex] as Vertex;
    return Array.from({ length: SAMPLES_PER_EDGE + 1 }, (_, sampleIndex): StrokePoint => {
      const ratio = sampleIndex / SAMPLES_PER_EDGE;
      return [
        Math.round(startX + (endX - startX) * ratio),
        Math.round(startY + (endY - startY) * ratio),
        0.5,
      ];
    });
  });
  return { type: 'stroke', id, tool: 'pen', color, width: 12, points };
}

function createCircle([centerX, centerY]: Vertex, radius: number): Vertex[] {
  return Array.from({ length: 25 }, (_, index) => {
    const angle = (index * Math.PI) / 12;
    return [centerX + radius * Math.cos(angle), centerY + radius * Math.sin(angle)];
  });
}

// prettier-ignore
const STROKES = [
  createStroke('north-wall', '#2a1f16', [[360, 860], [140, 860], [140, 260], [740, 260], [740, 460], [1020, 460], [1020, 140], [1780, 140], [1780, 860], [1540, 860], [1540, 980]]),
  createStroke('south-wall', '#2a1f16', [[520, 860], [740, 860], [740, 640], [1020, 640], [1020, 860], [1380, 860], [1380, 980]]),
  createStroke('pool', '#2f6690', createCircle([1590, 330], 120)),
  createStroke('north-pillar', '#2a1f16', createCircle([1200, 330], 28)),
  createStroke('south-pillar', '#2a1f16', createCircle([1200, 700], 28)),
  createStroke('east-pillar', '#2a1f16', createCircle([1600, 700], 28)),
  createStroke('arrow-shaft', '#b3301f', [[380, 700], [540, 650], [680, 560]]),
  createStroke('arrow-head', '#b3301f', [[610, 560], [680, 560], [655, 625]]),
];

export async function addSampleScene(core: AppCore, campaign: Campaign): Promise<void> {
  const scene = await core.runCommand(createScene, { campaignId: campaign.id, name: 'Guard Hall' });
  const editor = await core.openSceneEditor(scene.id);
  await editor.beginEdit().commit(STROKES);
  await core.runCommand(setLiveScene, { campaignId: campaign.id, sceneId: scene.id });
}
