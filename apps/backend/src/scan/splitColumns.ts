import { isInk, toBitmap, toSharp, type Bitmap } from './bitmap.ts';

const GUTTER_WIDTH_PX = 20;
/** Each column holds at least this share of the page's ink. */
const MIN_COLUMN_INK_SHARE = 0.2;
/** A gutter holds at most this share of the ink of an average strip of its width. */
const MAX_GUTTER_INK_SHARE = 0.02;

/** Returns, for each x, the number of ink pixels to its left. */
function accumulateInk(page: Bitmap): number[] {
  const inkCounts = [0];
  let inkCount = 0;
  for (let x = 0; x < page.width; x++) {
    for (let y = 0; y < page.height; y++) if (isInk(page, y * page.width + x)) inkCount += 1;
    inkCounts.push(inkCount);
  }
  return inkCounts;
}

/** Returns the centre of an empty vertical strip with text on both sides, or null. */
function findGutter(page: Bitmap): number | null {
  const inkCounts = accumulateInk(page);
  const totalCount = inkCounts.at(-1) ?? 0;
  const maxGutterCount = (MAX_GUTTER_INK_SHARE * totalCount * GUTTER_WIDTH_PX) / page.width;

  const left = inkCounts.findIndex((leftCount, x) => {
    const rightCount = totalCount - (inkCounts[x + GUTTER_WIDTH_PX] ?? totalCount);
    const hasTwoColumns = Math.min(leftCount, rightCount) > MIN_COLUMN_INK_SHARE * totalCount;
    return hasTwoColumns && totalCount - leftCount - rightCount <= maxGutterCount;
  });
  return left === -1 ? null : left + GUTTER_WIDTH_PX / 2;
}

/** Returns the one or two text columns of a level `page`, in reading order. */
export async function splitColumns(page: Bitmap): Promise<Bitmap[]> {
  const gutter = findGutter(page);
  if (gutter === null) return [page];

  const { width, height } = page;
  return Promise.all([
    toBitmap(toSharp(page).extract({ left: 0, top: 0, width: gutter, height })),
    toBitmap(toSharp(page).extract({ left: gutter, top: 0, width: width - gutter, height })),
  ]);
}
