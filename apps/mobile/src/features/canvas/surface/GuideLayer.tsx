import { getSelectionFrame } from '@tableside/core/canvas';
import { closeContour, listFrameCorners, type DrawCommand } from '@tableside/core/drawing';
import { applyOpacity } from '@tableside/ui/theme';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CommandPicture } from '../rendering/CommandLayers.tsx';
import type { EditingProps } from '../sceneHooks.ts';
import { useDraftVersions, useSelection } from './draftHooks.ts';

const WIDTH_POINTS = { line: 2, endPoint: 10, casing: 2 };
const CASING_COLOR = '#000000a0';
const BRUSH_OPACITY = 0.45;

interface GuideLayerProps extends EditingProps {
  scale: number;
  color: string;
}

/** Draws the selection's outline, an unfinished polygon and the current tool's guide. */
export function GuideLayer({ scale, color, ...editing }: GuideLayerProps): ReactNode {
  const { guide, polygonVertices } = useStore(editing.toolStore);
  const selection = useDraftVersions(editing.toolStore, useSelection(editing));

  const commands = useMemo(() => {
    function createCasedLines(
      contours: DrawCommand['contours'],
      widthPoints: number,
    ): DrawCommand[] {
      if (contours.every((contour) => contour.length === 0)) return [];
      return [
        { contours, color: CASING_COLOR, width: (widthPoints + WIDTH_POINTS.casing) / scale },
        { contours, color, width: widthPoints / scale },
      ];
    }

    if (guide?.brushWidth !== undefined) {
      return [
        {
          contours: guide.contours,
          color: applyOpacity(color, BRUSH_OPACITY),
          width: guide.brushWidth,
        },
      ];
    }
    const frame = getSelectionFrame(selection);
    const selectionOutline = frame ? closeContour(listFrameCorners(frame)) : [];
    const openLine = guide?.label ? guide.contours.flat() : polygonVertices;
    const endPoints = [...openLine.slice(0, 1), ...openLine.slice(-1)];
    return [
      ...createCasedLines(
        [selectionOutline, polygonVertices, ...(guide?.contours ?? [])],
        WIDTH_POINTS.line,
      ),
      ...createCasedLines(
        endPoints.map((point) => [point, point]),
        WIDTH_POINTS.endPoint,
      ),
    ];
  }, [guide, polygonVertices, selection, scale, color]);

  return <CommandPicture commands={commands} />;
}
