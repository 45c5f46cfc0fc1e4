import type { TextElement } from './elements.ts';

/** The height of a line of text, relative to its font size. */
export const TEXT_LINE_HEIGHT = 1.35;

/** A text fills the height of its frame, so resizing the frame resizes the font. */
export function getFontSize({ frame, text }: TextElement): number {
  return frame.height / text.split('\n').length / TEXT_LINE_HEIGHT;
}
