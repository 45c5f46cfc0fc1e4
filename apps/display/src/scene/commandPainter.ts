import { getAppendedCommands, type DrawCommand } from '@tableside/core/drawing';
import { executeCommands } from './executeCommands.ts';
import type { CreatePainter } from './LayerCanvas.tsx';
import { startRasterWorkerPool } from './rasterWorkerPool.ts';

/** A smaller batch is drawn on the main thread, so that it appears in the same frame as its map. */
const MIN_WORKER_COMMAND_COUNT = 600;

// A worker needs the main thread in order to start, and an arriving scene keeps that thread busy.
const workerPool = startRasterWorkerPool();

/** While workers draw a large batch, the canvas keeps its picture and only the latest update waits. */
export const createCommandPainter: CreatePainter<readonly DrawCommand[]> = (
  context,
  transform,
  signal,
) => {
  const { width, height, style } = context.canvas;
  let drawnCommands: readonly DrawCommand[] = [];
  let latestCommands = drawnCommands;
  let isPainting = false;

  async function paintUntilCurrent(): Promise<void> {
    isPainting = true;
    while (drawnCommands !== latestCommands) {
      const targetCommands = latestCommands;
      const appendedCommands = getAppendedCommands(drawnCommands, targetCommands);
      const commands = appendedCommands ?? targetCommands;
      let bitmaps: ImageBitmap[] | null = null;
      if (commands.length >= MIN_WORKER_COMMAND_COUNT) {
        // The missing drawings may conceal parts of a map, so the scene's background covers it.
        if (appendedCommands) style.backgroundColor = 'inherit';
        bitmaps = await workerPool.runJob({ commands, transform, width, height }, signal);
      }
      if (signal.aborted) return bitmaps?.forEach((bitmap) => bitmap.close());

      context.resetTransform();
      if (appendedCommands === null) context.clearRect(0, 0, width, height);
      if (bitmaps === null) executeCommands(context, commands, transform);
      for (const bitmap of bitmaps ?? []) {
        context.drawImage(bitmap, 0, 0);
        bitmap.close();
      }
      drawnCommands = targetCommands;
    }
    style.backgroundColor = '';
    isPainting = false;
  }

  return (commands) => {
    latestCommands = commands;
    if (!isPainting) void paintUntilCurrent();
  };
};
