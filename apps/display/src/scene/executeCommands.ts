import { tracePath, type DrawCommand, type ViewTransform } from '@tableside/core/drawing';

/** Moves a blurred path off the canvas, leaving its shadow. Safari has no `context.filter`. */
const SHADOW_OFFSET_PX = 8192;

export function executeCommands(
  context: CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D,
  commands: readonly DrawCommand[],
  { scale, offsetX, offsetY }: ViewTransform,
): void {
  context.setTransform(scale, 0, 0, scale, offsetX, offsetY);
  context.lineCap = 'round';
  context.lineJoin = 'round';

  function paintPath(command: DrawCommand): void {
    context.beginPath();
    tracePath(command, context);
    if (command.width === null) {
      context.fillStyle = command.color;
      context.fill();
    } else {
      context.strokeStyle = command.color;
      context.lineWidth = command.width;
      context.stroke();
    }
  }

  function paintBlurredPath(command: DrawCommand, blur: number): void {
    context.save();
    context.setTransform(scale, 0, 0, scale, offsetX - SHADOW_OFFSET_PX, offsetY);
    context.shadowOffsetX = SHADOW_OFFSET_PX;
    context.shadowColor = command.color;
    // shadowBlur is twice the standard deviation, in pixels.
    context.shadowBlur = 2 * blur * scale;
    paintPath(command);
    context.restore();
  }

  for (const command of commands) {
    if (command.blur === undefined) paintPath(command);
    else paintBlurredPath(command, command.blur);
  }
}
