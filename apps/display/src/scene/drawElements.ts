import { createDrawCommands, type CanvasElement, type DrawCommand } from '@tableside/core/drawing';

function executeDrawCommand(context: CanvasRenderingContext2D, command: DrawCommand): void {
  context.fillStyle = command.color;
  context.beginPath();
  for (const [x, y] of command.vertices) context.lineTo(x, y);
  context.fill();
}

export function drawElements(
  context: CanvasRenderingContext2D,
  elements: readonly CanvasElement[],
): void {
  for (const element of elements) {
    for (const command of createDrawCommands(element)) executeDrawCommand(context, command);
  }
}
