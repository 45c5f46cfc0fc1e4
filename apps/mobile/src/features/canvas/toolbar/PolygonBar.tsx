import { finishPolygon, MIN_POLYGON_VERTEX_COUNT, type ToolContext } from '@tableside/core/canvas';
import { Button } from '@tableside/ui/primitives';
import type { ReactNode } from 'react';
import { useErrorHandler } from '../../../hooks/index.ts';
import { CanvasBackHandler } from './CanvasBackHandler.tsx';
import { BarHint, FloatingBar } from './FloatingBar.tsx';

interface PolygonBarProps {
  toolContext: ToolContext;
  vertexCount: number;
}

export function PolygonBar({ toolContext, vertexCount }: PolygonBarProps): ReactNode {
  const handleError = useErrorHandler();
  const cancelPolygon = (): void => toolContext.toolStore.setState({ polygonVertices: [] });

  return (
    <FloatingBar gap={5}>
      <CanvasBackHandler onBack={cancelPolygon} />
      <BarHint>Tap each corner.</BarHint>
      <Button isCompact label="Cancel" onPress={cancelPolygon} />
      <Button
        isCompact
        label="Finish"
        variant="primary"
        disabled={vertexCount < MIN_POLYGON_VERTEX_COUNT}
        onPress={() => void finishPolygon(toolContext).catch(handleError)}
      />
    </FloatingBar>
  );
}
