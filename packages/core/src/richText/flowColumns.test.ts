import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTypography, flowColumns, getBlockText, parseRichText } from './index.ts';

// Ten lines of 13.
const BOX = { width: 200, height: 135, typography: createTypography(10) };

const flowHtml = (html) => flowColumns(parseRichText(html), BOX);
const getColumnText = (column) => column.blocks.map(getBlockText).join('\n');

const texts = fc
  .array(fc.constantFrom('a', 'goblin', 'W'.repeat(60), '龍龍龍', '🐉', '<br>', '<b>bold</b>'), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  })
  .map((words) => words.join(' '));
const documents = fc
  .array(
    fc.oneof(
      texts.map((text) => `<p>${text}</p>`),
      texts.map((text) => `<h2>${text}</h2>`),
      texts.map((text) => `<ol><li>${text}</li></ol>`),
      texts.map((text) => `<table><tr><td>a</td><td>${text}</td></tr><tr><td>a</td></tr></table>`),
    ),
  )
  .map((parts) => parts.join(''));

function sortVisibleCharacters(blocks) {
  return [...blocks.map(getBlockText).join('').replace(/\s/g, '')].sort().join('');
}

test('no column is higher than the box', () => {
  fc.assert(
    fc.property(documents, (html) => {
      expect(flowHtml(html).filter(({ height }) => height > 135)).toEqual([]);
    }),
  );
});

test('every character is in exactly one column', () => {
  fc.assert(
    fc.property(documents, (html) => {
      const flowedBlocks = flowHtml(html).flatMap(({ blocks }) => blocks);
      expect(sortVisibleCharacters(flowedBlocks)).toBe(sortVisibleCharacters(parseRichText(html)));
    }),
  );
});

test('a long paragraph is split between lines', () => {
  const columns = flowHtml(`<p>${'line<br>'.repeat(11)}last</p>`);

  expect(getColumnText(columns[1])).toBe('line\nlast');
});

test('a heading stays with the text after it', () => {
  const columns = flowHtml(`<p>${'line<br>'.repeat(8)}</p><h2>Actions</h2><p>Bite</p>`);

  expect(getColumnText(columns[1])).toBe('Actions\nBite');
});

test('a split table repeats its header', () => {
  const columns = flowHtml(`<table><tr><th>Item</th></tr>${'<tr><td>Rope</td></tr>'.repeat(7)}`);

  expect(getColumnText(columns[1])).toBe('Item\nRope');
});

test('a split numbered list continues its numbers', () => {
  const columns = flowHtml(`<ol>${'<li>Step</li>'.repeat(9)}</ol>`);

  expect(columns[1].blocks).toMatchObject([{ number: 9 }]);
});
