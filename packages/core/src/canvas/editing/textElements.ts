import { getFontSize, TEXT_LINE_HEIGHT, type Size, type TextElement } from '../../drawing/index.ts';
import { createTextSchema } from '../../validation/index.ts';

export const canvasTextSchema = createTextSchema(200).min(1, 'Enter some text');

/** Returns an upper estimate of a character's width in the title fonts, relative to the font size. */
function estimateCharacterWidth(character: string): number {
  if (/[ .,:;'’!Iijl]/.test(character)) return 0.55;
  if (/[a-z\d]/.test(character) && !/[mw]/.test(character)) return 0.72;
  if (/[A-Z]/.test(character) && !/[MW]/.test(character)) return 0.85;
  return 1.1;
}

/** The host has no font metrics, so it estimates the size by which it tests a text against the fog. */
function estimateTextSize(text: string, fontSize: number): Size {
  const lineWidths = text
    .split('\n')
    .map((line) =>
      [...line].reduce((sum, character) => sum + estimateCharacterWidth(character), 0),
    );
  return {
    width: Math.max(1, ...lineWidths) * fontSize,
    height: lineWidths.length * fontSize * TEXT_LINE_HEIGHT,
  };
}

/** Keeps the centre, the rotation and the font size of `element`. */
export function setElementText(element: TextElement, text: string): TextElement {
  const size = estimateTextSize(text, getFontSize(element));
  return { ...element, text, frame: { ...element.frame, ...size } };
}
