import type { DrawCommand, Size, ViewTransform } from '@tableside/core/drawing';

/** Each worker draws a bitmap of the whole canvas. Three leave a Raspberry Pi one core for the page. */
const WORKER_COUNT = 3;

export interface RasterJob extends Size {
  commands: readonly DrawCommand[];
  transform: ViewTransform;
}

export interface RasterWorkerPool {
  /**
   * Draws consecutive parts of `job.commands` in parallel, and returns their bitmaps from back to
   * front. Returns null if `signal` aborts before the job starts, or if the workers cannot run,
   * as in Safari before 16.4, which has no OffscreenCanvas.
   */
  runJob(job: RasterJob, signal: AbortSignal): Promise<ImageBitmap[] | null>;
}

function requestBitmap(worker: Worker, job: RasterJob): Promise<ImageBitmap> {
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<ImageBitmap>): void => resolve(data);
    worker.onerror = reject;
    worker.onmessageerror = reject;
    worker.postMessage(job);
  });
}

export function startRasterWorkerPool(): RasterWorkerPool {
  let hasFailed = false;
  let lastResult = Promise.resolve<ImageBitmap[] | null>(null);

  const workers = Array.from({ length: WORKER_COUNT }, () => {
    const worker = new Worker(new URL('./rasterWorker.ts', import.meta.url));
    worker.addEventListener('error', () => (hasFailed = true));
    return worker;
  });

  function distributeJob(job: RasterJob): Promise<ImageBitmap[] | null> {
    const partLength = Math.ceil(job.commands.length / WORKER_COUNT);
    const bitmaps = workers.map((worker, index) => {
      const commands = job.commands.slice(index * partLength, (index + 1) * partLength);
      return requestBitmap(worker, { ...job, commands });
    });
    return Promise.all(bitmaps).catch(() => {
      hasFailed = true;
      return null;
    });
  }

  return {
    runJob(job, signal) {
      lastResult = lastResult.then(() => (hasFailed || signal.aborted ? null : distributeJob(job)));
      return lastResult;
    },
  };
}
