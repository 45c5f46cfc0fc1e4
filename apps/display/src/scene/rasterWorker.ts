import { executeCommands } from './executeCommands.ts';
import type { RasterJob } from './rasterWorkerPool.ts';

addEventListener('message', ({ data: job }: MessageEvent<RasterJob>) => {
  const canvas = new OffscreenCanvas(job.width, job.height);
  // This option selects software drawing, so each worker uses its own core, not the one GPU thread.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) throw new Error('OffscreenCanvas has no 2d context');

  executeCommands(context, job.commands, job.transform);
  const bitmap = canvas.transferToImageBitmap();
  postMessage(bitmap, { transfer: [bitmap] });
});

addEventListener('messageerror', () => {
  throw new Error('the RasterJob could not be deserialised');
});
