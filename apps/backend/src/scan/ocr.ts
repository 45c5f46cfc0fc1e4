import path from 'node:path';
import { fileURLToPath } from 'node:url';
import tesseract from 'tesseract.js';
import { toSharp, type Bitmap } from './bitmap.ts';

const LANGUAGE_DIRECTORY = path.join(
  path.dirname(fileURLToPath(import.meta.resolve('@tesseract.js-data/eng'))),
  '4.0.0_best_int',
);

const SEGMENTATION_MODES = { block: tesseract.PSM.SINGLE_BLOCK, line: tesseract.PSM.SINGLE_LINE };

export type RecognizeText = (
  bitmap: Bitmap,
  layout: keyof typeof SEGMENTATION_MODES,
) => Promise<{ text: string; confidence: number }>;

/** Runs `read` with an OCR engine on a worker thread of its own. */
export async function runWithOcr<Result>(
  read: (recognizeText: RecognizeText) => Promise<Result>,
): Promise<Result> {
  const worker = await tesseract.createWorker('eng', tesseract.OEM.LSTM_ONLY, {
    // By default, the language data is downloaded and cached in the working directory.
    langPath: LANGUAGE_DIRECTORY,
    cacheMethod: 'none',
    // A failed job rejects its promise. Without a handler, it is also an uncaught exception.
    errorHandler() {},
  });

  try {
    return await read(async (bitmap, layout) => {
      await worker.setParameters({
        tessedit_pageseg_mode: SEGMENTATION_MODES[layout],
        user_defined_dpi: '200',
      });
      const png = await toSharp(bitmap).png({ compressionLevel: 1 }).toBuffer();
      const { text, confidence } = (await worker.recognize(png)).data;
      return { text: text.trim(), confidence };
    });
  } finally {
    await worker.terminate();
  }
}
