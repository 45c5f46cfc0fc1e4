import type { AiResult, ScanRequest } from '@tableside/core/backendApi';
import { toBitmap, toSharp, type Bitmap } from './bitmap.ts';
import { cleanPage } from './cleanPage.ts';
import type { Phrase } from './formReader.ts';
import { CHARACTER_READERS } from './gameSystems/index.ts';
import { MIN_CONFIDENCE, runWithOcr, type RecognizeLines } from './ocr.ts';
import { createCharacterResult, createStatblockResult } from './scanResults.ts';
import { splitColumns } from './splitColumns.ts';
import { findTextRegions, getHeight, type Box } from './textRegions.ts';

const MAX_PHRASE_COUNT = 400;
const PHRASE_HEIGHT_PX = 36;
const PHRASE_MARGIN_PX = 16;

function cropPhrase(page: Bitmap, box: Box): Promise<Bitmap> {
  const { left, top, right } = box;
  return toBitmap(
    toSharp(page)
      .extract({ left, top, width: right - left, height: getHeight(box) })
      .resize({ height: PHRASE_HEIGHT_PX })
      .extend({
        top: PHRASE_MARGIN_PX,
        right: PHRASE_MARGIN_PX,
        bottom: PHRASE_MARGIN_PX,
        left: PHRASE_MARGIN_PX,
        background: 'white',
      }),
  );
}

async function readPhrases(page: Bitmap, recognizeLines: RecognizeLines): Promise<Phrase[]> {
  const phrases: Phrase[] = [];
  for (const box of findTextRegions(page).slice(0, MAX_PHRASE_COUNT)) {
    const [line] = await recognizeLines(await cropPhrase(page, box), 'line');
    if (line) phrases.push({ ...box, ...line });
  }
  return phrases;
}

async function readColumns(page: Bitmap, recognizeLines: RecognizeLines): Promise<string> {
  const texts: string[] = [];
  for (const column of await splitColumns(page)) {
    for (const { text, confidence } of await recognizeLines(column, 'block')) {
      if (confidence >= MIN_CONFIDENCE && /\w{2}/.test(text)) texts.push(text);
    }
  }
  return texts.join('\n');
}

/** Reads a printed character sheet or statblock by OCR, without a model server. */
export async function readPrintedPage(
  photo: Bitmap,
  { system, subject }: Pick<ScanRequest, 'system' | 'subject'>,
): Promise<AiResult> {
  const page = await cleanPage(photo);
  return runWithOcr(async (recognizeLines) => {
    if (subject === 'statblock') {
      return createStatblockResult(system, await readColumns(page, recognizeLines));
    }
    const phrases = await readPhrases(page, recognizeLines);
    return createCharacterResult(system, CHARACTER_READERS[system].readPhrases(phrases));
  });
}
