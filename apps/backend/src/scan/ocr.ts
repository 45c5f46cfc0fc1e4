import path from 'node:path';
import { fileURLToPath } from 'node:url';
import tesseract from 'tesseract.js';
import { toSharp, type Bitmap } from './bitmap.ts';

const LANGUAGE_DIRECTORY = path.join(
  path.dirname(fileURLToPath(import.meta.resolve('@tesseract.js-data/eng'))),
  '4.0.0_best_int',
);

const SEGMENTATION_MODES = { block: tesseract.PSM.SINGLE_BLOCK, line: tesseract.PSM.SINGLE_LINE };

/** Text with a lower confidence counts as unread. */
export const MIN_CONFIDENCE = 50;

export interface TextLine {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

export type RecognizeLines = (
  bitmap: Bitmap,
  layout: keyof typeof SEGMENTATION_MODES,
) => Promise<TextLine[]>;

/** Removes the symbols that OCR makes of a page's edges, and restores minus signs and dice. */
function repairText(text: string): string {
  return text
    .replace(/(?<=^|[\s(])[—–=~«-]+(?=d?\d)/g, '-')
    .replace(/\bd[éb](?!\p{L})/gu, 'd6')
    .replace(/^[^\p{L}\d]+\s|\s[\s|~_:;!\\[\]]+$/gu, '')
    .trim();
}

/** Runs `read` with an OCR engine on a worker thread of its own. */
export async function runWithOcr<Result>(
  read: (recognizeLines: RecognizeLines) => Promise<Result>,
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
      const { blocks } = (await worker.recognize(png, {}, { blocks: true })).data;
      return (blocks ?? [])
        .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
        .map(({ text, confidence }) => ({ text: repairText(text), confidence }));
    });
  } finally {
    await worker.terminate();
  }
}
