import type { ToolId } from '@tableside/core/canvas';
import type { IconComponent } from '@tableside/ui/primitives';
import Brush from 'lucide-react-native/icons/brush';
import Circle from 'lucide-react-native/icons/circle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import Eraser from 'lucide-react-native/icons/eraser';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Hand from 'lucide-react-native/icons/hand';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Lasso from 'lucide-react-native/icons/lasso';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Ruler from 'lucide-react-native/icons/ruler';
import Shapes from 'lucide-react-native/icons/shapes';
import Slash from 'lucide-react-native/icons/slash';
import Square from 'lucide-react-native/icons/square';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Type from 'lucide-react-native/icons/type';

interface ToolEntry {
  id: ToolId;
  label: string;
  icon: IconComponent;
  /** The key that selects it on a desktop. */
  shortcut?: string;
}

export const TOOLS: Record<ToolId, ToolEntry> = {
  select: { id: 'select', label: 'Select', icon: MousePointer2, shortcut: 'v' },
  pan: { id: 'pan', label: 'Pan', icon: Hand, shortcut: 'h' },
  ruler: { id: 'ruler', label: 'Ruler', icon: Ruler, shortcut: 'm' },
  pointer: { id: 'pointer', label: 'Pointer', icon: LocateFixed, shortcut: 'k' },
  alignGrid: { id: 'alignGrid', label: 'Align on the map', icon: Grid3x3 },
  pen: { id: 'pen', label: 'Pen', icon: PenLine, shortcut: 'p' },
  highlighter: { id: 'highlighter', label: 'Highlighter', icon: Highlighter, shortcut: 'shift+p' },
  line: { id: 'line', label: 'Line', icon: Slash, shortcut: 'l' },
  arrow: { id: 'arrow', label: 'Arrow', icon: MoveUpRight, shortcut: 'a' },
  rectangle: { id: 'rectangle', label: 'Rectangle', icon: Square, shortcut: 'r' },
  ellipse: { id: 'ellipse', label: 'Ellipse', icon: Circle, shortcut: 'o' },
  polygon: { id: 'polygon', label: 'Polygon', icon: Pentagon },
  text: { id: 'text', label: 'Text', icon: Type, shortcut: 't' },
  fogBrush: { id: 'fogBrush', label: 'Brush', icon: Brush, shortcut: 'f' },
  fogRectangle: { id: 'fogRectangle', label: 'Rectangle', icon: SquareDashed, shortcut: 'shift+f' },
  fogPolygon: { id: 'fogPolygon', label: 'Polygon', icon: Lasso },
  eraser: { id: 'eraser', label: 'Eraser', icon: Eraser, shortcut: 'e' },
};

/** The tools behind one toolbar button. */
export interface ToolGroup {
  label: string;
  /** Defaults to the icon of the tool that the button selects. */
  icon?: IconComponent;
  toolIds: readonly [ToolId, ...ToolId[]];
}

export const TOOL_GROUPS = {
  select: { label: 'Select', toolIds: ['select', 'pan', 'ruler'] },
  pen: { label: 'Pen', toolIds: ['pen', 'highlighter'] },
  shapes: {
    label: 'Shapes',
    icon: Shapes,
    toolIds: ['rectangle', 'ellipse', 'polygon', 'line', 'arrow'],
  },
  text: { label: 'Text', toolIds: ['text'] },
  fog: { label: 'Fog', icon: CloudFog, toolIds: ['fogRectangle', 'fogBrush', 'fogPolygon'] },
  eraser: { label: 'Eraser', toolIds: ['eraser'] },
} satisfies Record<string, ToolGroup>;

export function findToolGroup(toolId: ToolId): ToolGroup | undefined {
  return Object.values<ToolGroup>(TOOL_GROUPS).find(({ toolIds }) => toolIds.includes(toolId));
}
