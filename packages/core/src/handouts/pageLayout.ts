import { clamp } from '../math/index.ts';
import {
  createTypography,
  flowColumns,
  measureText,
  parseRichText,
  splitLines,
  TITLE_LINE_HEIGHT,
  type RichTextBlock,
  type TextColumn,
} from '../richText/index.ts';
import type { PlayerHandout } from './handout.ts';

export const MAX_HANDOUT_TITLE_LENGTH = 120;

/** The lengths of a page on a 1920 × 1080 display, inside its 5% margins. */
export const HANDOUT_PAGE = {
  height: 972,
  paddingHorizontal: 56,
  paddingTop: 28,
  /** Includes the page number. */
  paddingBottom: 52,
  headerGap: 8,
  columnGap: 56,
  portraitSize: 80,
  portraitGap: 24,
  minFontSize: 28,
};

const TITLE_FONT_SIZE = { min: 36, max: 56 };
const COMPACT_FONT_SIZE = 30;

export interface PageFormat {
  columnCount: 1 | 2;
  columnWidth: number;
  fontSize: number;
}

const NOTE_FORMAT: PageFormat = { columnCount: 1, columnWidth: 1240, fontSize: 48 };
const LETTER_FORMAT: PageFormat = { columnCount: 1, columnWidth: 1400, fontSize: 39 };
const WIDE_FORMAT: PageFormat = { columnCount: 1, columnWidth: 1616, fontSize: 33 };
const LARGE_BOOK_FORMAT: PageFormat = { columnCount: 2, columnWidth: 780, fontSize: 39 };
const BOOK_FORMAT: PageFormat = { columnCount: 2, columnWidth: 780, fontSize: 33 };

type PageContent = Pick<PlayerHandout, 'title' | 'html' | 'art'>;

export interface PageLayout extends PageFormat {
  contentWidth: number;
  columnHeight: number;
  titleFontSize: number;
  /** The columns of each page. There is at least one page. */
  pages: TextColumn[][];
}

function applyFormat(
  { title, art }: PageContent,
  blocks: readonly RichTextBlock[],
  format: PageFormat,
): PageLayout {
  const { columnCount, columnWidth, fontSize } = format;
  const { height, paddingTop, paddingBottom, headerGap, portraitSize, portraitGap } = HANDOUT_PAGE;
  const contentWidth = columnCount * columnWidth + (columnCount - 1) * HANDOUT_PAGE.columnGap;

  const titleWidth = contentWidth - (art ? portraitSize + portraitGap : 0);
  const fittingFontSize = Math.floor(titleWidth / measureText(title, 'title'));
  const titleFontSize = clamp(fittingFontSize, TITLE_FONT_SIZE.min, TITLE_FONT_SIZE.max);
  const { lineCount } = splitLines([{ text: title }], titleWidth / titleFontSize, 'title');
  const headerHeight = Math.max(portraitSize, lineCount * titleFontSize * TITLE_LINE_HEIGHT);

  const columnHeight = height - paddingTop - headerHeight - headerGap - paddingBottom;
  const typography = createTypography(fontSize, HANDOUT_PAGE.minFontSize);
  const columns = flowColumns(blocks, { width: columnWidth, height: columnHeight, typography });
  const pageCount = Math.max(1, Math.ceil(columns.length / columnCount));
  const pages = Array.from({ length: pageCount }, (_, pageIndex) =>
    columns.slice(pageIndex * columnCount, (pageIndex + 1) * columnCount),
  );
  return { ...format, contentWidth, columnHeight, titleFontSize, pages };
}

/** Uses the largest font in which `content` fits on one page. Longer content is paged. */
export function layOutPages(content: PageContent): PageLayout {
  const blocks = parseRichText(content.html);
  const hasWideTable = blocks.some((block) => block.kind === 'table' && block.columns.length > 3);
  const pagedFormat = hasWideTable ? WIDE_FORMAT : BOOK_FORMAT;
  const pagedLayout = applyFormat(content, blocks, pagedFormat);
  if (pagedLayout.pages.length > 2) return pagedLayout;

  if (pagedLayout.pages.length === 2) {
    const compactLayout = applyFormat(content, blocks, {
      ...pagedFormat,
      fontSize: COMPACT_FONT_SIZE,
    });
    return compactLayout.pages.length === 1 ? compactLayout : pagedLayout;
  }

  // With art, the second column is left to the illustration.
  const largeFormats = content.art ? [LARGE_BOOK_FORMAT] : [NOTE_FORMAT, LETTER_FORMAT];
  const largeLayouts = largeFormats.map((format) => applyFormat(content, blocks, format));
  return largeLayouts.find(({ pages }) => pages.flat().length <= 1) ?? pagedLayout;
}
