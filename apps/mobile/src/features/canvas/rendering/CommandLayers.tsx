import {
  Image,
  Picture,
  Skia,
  type SkImage,
  type SkPicture,
  type SkSurface,
} from '@shopify/react-native-skia';
import {
  areOverlapping,
  FOG_BITMAP_EDGE_PX,
  getAppendedCommands,
  getCommandBounds,
  uniteRectangles,
  type DrawCommand,
  type Rectangle,
} from '@tableside/core/drawing';
import { useMemo, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { applyView, createSurface, executeCommands, releaseSurface } from './skiaDrawing.ts';
import { useDisposal } from './useDisposal.ts';

/** A denser bitmap takes more than twice the memory and looks the same at arm's length. */
const MAX_PIXEL_RATIO = 2;

export function getBitmapPixelRatio(): number {
  return Math.min(PixelRatio.get(), MAX_PIXEL_RATIO);
}

/** A rectangle of the scene, and the pixels per scene unit at which it is drawn. */
export interface RasterView {
  view: Rectangle;
  pixelScale: number;
}

export function createViewSurface({ view, pixelScale }: RasterView): SkSurface {
  return createSurface({
    width: Math.max(1, Math.round(view.width * pixelScale)),
    height: Math.max(1, Math.round(view.height * pixelScale)),
  });
}

interface CommandSurface {
  /** Draws only the commands that were appended since the previous call, if no other changed. */
  render(commands: readonly DrawCommand[]): SkImage;
  dispose(): void;
}

function createCommandSurface(view: Rectangle, pixelScale: number): CommandSurface {
  const surface = createViewSurface({ view, pixelScale });
  const canvas = surface.getCanvas();
  applyView(canvas, view, pixelScale);
  let drawnCommands: readonly DrawCommand[] = [];

  return {
    render(commands) {
      const appendedCommands = getAppendedCommands(drawnCommands, commands);
      if (!appendedCommands) canvas.clear(Skia.Color('transparent'));
      const visibleCommands = (appendedCommands ?? commands).filter((command) =>
        areOverlapping(getCommandBounds(command), view),
      );
      executeCommands(canvas, visibleCommands);
      drawnCommands = commands;
      return surface.makeImageSnapshot();
    },
    dispose: () => releaseSurface(surface),
  };
}

interface CommandProps {
  commands: readonly DrawCommand[];
}

type CommandBitmapProps = CommandProps & RasterView & { opacity?: number };

function AllocatedBitmap({
  commands,
  view,
  pixelScale,
  opacity = 1,
}: CommandBitmapProps): ReactNode {
  const surface = useDisposal(
    useMemo(() => createCommandSurface(view, pixelScale), [view, pixelScale]),
  );
  const image = useDisposal(useMemo(() => surface.render(commands), [surface, commands]));
  return <Image image={image} fit="fill" rect={view} opacity={opacity} />;
}

/** Draws `commands` from a cached bitmap, so that a frame costs the same however many there are. */
export function CommandBitmap(props: CommandBitmapProps): ReactNode {
  return props.commands.length > 0 ? <AllocatedBitmap {...props} /> : null;
}

type FogBitmapProps = Omit<CommandBitmapProps, 'pixelScale'> & { maxPixelScale?: number };

export function FogBitmap({ maxPixelScale = Infinity, ...props }: FogBitmapProps): ReactNode {
  const pixelScale = FOG_BITMAP_EDGE_PX / Math.max(props.view.width, props.view.height);
  return <CommandBitmap {...props} pixelScale={Math.min(pixelScale, maxPixelScale)} />;
}

function recordCommands(commands: readonly DrawCommand[]): SkPicture | null {
  const bounds = uniteRectangles(commands.map(getCommandBounds));
  if (bounds === null) return null;
  const recorder = Skia.PictureRecorder();
  executeCommands(recorder.beginRecording(bounds), commands);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Executes a few `commands` on every frame. */
export function CommandPicture({ commands }: CommandProps): ReactNode {
  const picture = useDisposal(useMemo(() => recordCommands(commands), [commands]));
  return picture && <Picture picture={picture} />;
}
