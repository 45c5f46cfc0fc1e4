import type { HeadingLevel } from './blocks.ts';

/** The padding on each side of a table cell, in ems. */
export const CELL_PADDING = 0.4;
/** The line height of both title fonts, relative to the font size. */
export const TITLE_LINE_HEIGHT = 1.48;

/** The lengths with which rich text is both rendered and paged. */
export interface Typography {
  fontSize: number;
  lineHeight: number;
  blockGap: number;
  ruleHeight: number;
  /** The indent of a quote, and of each level of a list. */
  indent: number;
  rowPadding: number;
  headingFontSizes: Record<HeadingLevel, number>;
  statLabelFontSize: number;
  statValueFontSize: number;
  statRowHeight: number;
}

export function createTypography(fontSize: number, minFontSize = 0): Typography {
  const statLabelFontSize = Math.max(minFontSize, fontSize * 0.66);
  const statValueFontSize = fontSize * 1.15;
  return {
    fontSize,
    lineHeight: fontSize * 1.3,
    blockGap: fontSize * 0.3,
    ruleHeight: fontSize * 0.1,
    indent: fontSize * 1.6,
    rowPadding: fontSize * 0.2,
    headingFontSizes: { 1: fontSize * 1.3, 2: fontSize * 1.08, 3: fontSize * 0.95 },
    statLabelFontSize,
    statValueFontSize,
    statRowHeight: (statLabelFontSize + statValueFontSize) * 1.25 + fontSize * 0.35,
  };
}
