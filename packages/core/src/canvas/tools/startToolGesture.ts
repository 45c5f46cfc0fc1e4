import { startEraser, startShape, startStroke, startText } from './drawingTools.ts';
import { startFogBrush, startFogRectangle } from './fogTools.ts';
import { startGridAlignment } from './gridAlignmentTool.ts';
import { startPointer } from './pointerTool.ts';
import { startPolygon } from './polygonTool.ts';
import { startRuler } from './rulerTool.ts';
import { startSelect } from './selectTool.ts';
import {
  clearDraft,
  type PointerSample,
  type ToolContext,
  type ToolGesture,
} from './toolContext.ts';

/** Returns null for the pan tool, which moves the GM's view and leaves the scene alone. */
export function startToolGesture(context: ToolContext, start: PointerSample): ToolGesture | null {
  const { tool } = context.settings;
  clearDraft(context);

  switch (tool) {
    case 'pan':
      return null;
    case 'select':
      return startSelect(context, start);
    case 'ruler':
      return startRuler(context, start);
    case 'pointer':
      return startPointer(context, start);
    case 'alignGrid':
      return startGridAlignment(context, start);
    case 'pen':
    case 'highlighter':
      return startStroke(context, start, tool);
    case 'line':
    case 'arrow':
    case 'rectangle':
    case 'ellipse':
      return startShape(context, start, tool);
    case 'polygon':
    case 'fogPolygon':
      return startPolygon(context, start);
    case 'text':
      return startText(context, start);
    case 'fogBrush':
      return startFogBrush(context, start);
    case 'fogRectangle':
      return startFogRectangle(context, start);
    case 'eraser':
      return startEraser(context, start);
  }
}
