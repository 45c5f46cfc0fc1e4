import { isInk, toBitmap, toSharp, WHITE, type Bitmap } from './bitmap.ts';

const BACKGROUND_SCALE = 1 / 8;
const BACKGROUND_WINDOW_PX = 15;
/** A pixel this many times brighter than its background is light text on a dark page. */
const LIGHT_TEXT_RATIO = 1.7;
const MAX_SKEW_DEGREES = 12;
const SKEW_STEP_DEGREES = 0.2;
const SKEW_SAMPLE_INTERVAL = 7;
/** Longer than any stroke of a letter. */
const MIN_RULE_LENGTH_PX = 100;
const RULE_MARGIN_PX = 3;

/** Divides each pixel by its background, which removes shadows and the colour of the paper. */
async function correctLighting(page: Bitmap): Promise<Bitmap> {
  const { width, height } = page;
  const thumbnail = await toBitmap(toSharp(page).resize(Math.ceil(width * BACKGROUND_SCALE)));
  const smoothed = await toBitmap(toSharp(thumbnail).median(BACKGROUND_WINDOW_PX));
  const background = await toBitmap(toSharp(smoothed).resize(width, height, { fit: 'fill' }));

  const pixels = page.pixels.map((value, index) => {
    const ratio = (value + 1) / ((background.pixels[index] ?? WHITE) + 1);
    const brightness = ratio > LIGHT_TEXT_RATIO ? LIGHT_TEXT_RATIO / ratio : Math.min(1, ratio);
    // Squaring darkens the thin strokes that blur has faded, such as a minus sign.
    return WHITE * brightness ** 2;
  });
  return { ...page, pixels };
}

/** Returns the clockwise angle at which the ink is concentrated in the fewest rows. */
function measureSkew(page: Bitmap): number {
  const { width, height, pixels } = page;
  const inkIndexes: number[] = [];
  for (let index = 0; index < pixels.length; index += SKEW_SAMPLE_INTERVAL) {
    if (isInk(page, index)) inkIndexes.push(index);
  }

  let best = { degrees: 0, score: 0 };
  for (let degrees = -MAX_SKEW_DEGREES; degrees <= MAX_SKEW_DEGREES; degrees += SKEW_STEP_DEGREES) {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const inkCounts = new Uint32Array(height + 2 * width);
    for (const index of inkIndexes) {
      const row = width + Math.round(Math.floor(index / width) - (index % width) * slope);
      inkCounts[row] = (inkCounts[row] ?? 0) + 1;
    }
    const score = inkCounts.reduce((sum, count) => sum + count ** 2, 0);
    if (score > best.score) best = { degrees, score };
  }
  return best.degrees;
}

/** Erases frames and underlines, which OCR reads as letters and which hide the digits in a box. */
function eraseRules(page: Bitmap): Bitmap {
  const { width, height } = page;
  const pixels = Uint8Array.from(page.pixels);

  /** Follows one row or column. `step` is the index distance along it, `sideStep` across it. */
  function eraseRuns(firstIndex: number, length: number, step: number, sideStep: number): void {
    let runLength = 0;
    for (let offset = 0; offset <= length; offset++) {
      if (offset < length && isInk(page, firstIndex + offset * step)) {
        runLength += 1;
        continue;
      }
      const erasedLength = runLength >= MIN_RULE_LENGTH_PX ? runLength : 0;
      for (let runOffset = offset - erasedLength; runOffset < offset; runOffset++) {
        for (let side = -RULE_MARGIN_PX; side <= RULE_MARGIN_PX; side++) {
          pixels[firstIndex + runOffset * step + side * sideStep] = WHITE;
        }
      }
      runLength = 0;
    }
  }

  for (let y = 0; y < height; y++) eraseRuns(y * width, width, 1, width);
  for (let x = 0; x < width; x++) eraseRuns(x, height, width, 1);
  return { ...page, pixels };
}

/** Converts a photo to level, dark text on white. */
export async function cleanPage(photo: Bitmap): Promise<Bitmap> {
  const page = await correctLighting(await toBitmap(toSharp(photo).greyscale()));
  const levelPage = toSharp(page).rotate(-measureSkew(page), { background: 'white' });
  return eraseRules(await toBitmap(levelPage));
}
