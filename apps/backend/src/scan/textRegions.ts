import { isInk, type Bitmap } from './bitmap.ts';

const MIN_GLYPH_PIXEL_COUNT = 8;
const MAX_GLYPH_HEIGHT_PX = 130;
const MIN_TEXT_HEIGHT_PX = 9;
/** Several times the glyphs on a dense character sheet. It bounds the time for grouping them. */
const MAX_GLYPH_COUNT = 20_000;
/** The widest gap within a phrase, relative to the text height. */
const MAX_WORD_GAP = 1.3;
/** A large shape with less ink in its box than this is what remains of a frame. */
const MIN_GLYPH_DENSITY = 0.16;

/** A region that is narrower than the digit 1 is part of a frame or of the page's edge. */
const MAX_ASPECT_RATIO = 4;
const MAX_STROKE_HEIGHT_RATIO = 3;

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getHeight({ top, bottom }: Box): number {
  return bottom - top;
}

export function getMedianHeight(boxes: readonly Box[]): number {
  const heights = boxes.map(getHeight).sort((first, second) => first - second);
  return heights[Math.floor(heights.length / 2)] ?? 0;
}

/** Returns the empty distance between two boxes on each axis. It is negative where they overlap. */
export function getGaps(first: Box, second: Box): { x: number; y: number } {
  return {
    x: Math.max(first.left, second.left) - Math.min(first.right, second.right),
    y: Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom),
  };
}

function extendBox(box: Box, addition: Box): void {
  box.left = Math.min(box.left, addition.left);
  box.top = Math.min(box.top, addition.top);
  box.right = Math.max(box.right, addition.right);
  box.bottom = Math.max(box.bottom, addition.bottom);
}

/** Returns the boxes of the connected areas of ink that have the size and density of glyphs. */
function findGlyphs(page: Bitmap): Box[] {
  const { width } = page;
  const isVisited = new Uint8Array(page.pixels.length);
  const glyphs: Box[] = [];

  for (let startIndex = 0; startIndex < isVisited.length; startIndex++) {
    if (isVisited[startIndex] || !isInk(page, startIndex)) continue;

    const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
    const stack = [startIndex];
    let pixelCount = 0;
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
      if (isVisited[index] || !isInk(page, index)) continue;
      isVisited[index] = 1;
      pixelCount += 1;
      const [x, y] = [index % width, Math.floor(index / width)];
      extendBox(box, { left: x, top: y, right: x + 1, bottom: y + 1 });
      stack.push(index - 1, index + 1, index - width, index + width);
    }

    const density = pixelCount / (getHeight(box) * (box.right - box.left));
    const hasGlyphSize =
      pixelCount >= MIN_GLYPH_PIXEL_COUNT && getHeight(box) <= MAX_GLYPH_HEIGHT_PX;
    if (hasGlyphSize && density >= MIN_GLYPH_DENSITY) glyphs.push(box);
  }
  return glyphs.slice(0, MAX_GLYPH_COUNT);
}

function isNarrow(box: Box): boolean {
  return getHeight(box) > (box.right - box.left) * MAX_ASPECT_RATIO;
}

/** Removes the strokes that are far taller than the text, which would join the phrase beside them. */
function omitEdgeFragments(glyphs: readonly Box[]): Box[] {
  const maxHeight = getMedianHeight(glyphs) * MAX_STROKE_HEIGHT_RATIO;
  return glyphs.filter((glyph) => !isNarrow(glyph) || getHeight(glyph) <= maxHeight);
}

function continuesPhrase(phrase: Box, glyph: Box): boolean {
  const gaps = getGaps(phrase, glyph);
  const heights = [getHeight(phrase), getHeight(glyph)];
  return -gaps.y >= Math.min(...heights) / 2 && gaps.x <= Math.max(...heights) * MAX_WORD_GAP;
}

/**
 * Returns the box of each phrase on `page`, from top to bottom. Tesseract's own layout analysis
 * drops the isolated digits that a form consists of.
 */
export function findTextRegions(page: Bitmap): Box[] {
  const regions: Box[] = [];
  const glyphs = omitEdgeFragments(findGlyphs(page));
  for (const glyph of glyphs.sort((first, second) => first.left - second.left)) {
    const region = regions.find((candidate) => continuesPhrase(candidate, glyph));
    if (region) extendBox(region, glyph);
    else regions.push(glyph);
  }
  return regions
    .filter((region) => getHeight(region) >= MIN_TEXT_HEIGHT_PX && !isNarrow(region))
    .sort((first, second) => first.top - second.top);
}
