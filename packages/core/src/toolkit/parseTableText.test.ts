import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatTableText, parseTableText, rollOnTable, tableTextSchema } from './index.ts';

const listTexts = (text) => parseTableText(text).table.rows.map((row) => row.text);

test.each([
  ['plain lines', 'Rain\nThick fog\nSun'],
  ['CRLF with a byte order mark', '\ufeffRain\r\nThick fog\r\nSun\r\n'],
  ['carriage returns', 'Rain\rThick fog\rSun'],
  ['blank and padded lines', '\n  Rain \n\n\u00a0\nThick\u00a0fog\t\nSun'],
  ['mixed bullets', '- Rain\n* Thick fog\n•\tSun'],
  ['bullets under a heading', 'Weather:\n- Rain\n- Thick fog\n- Sun'],
  ['numbers with punctuation', '1. Rain\n2) Thick fog\n(3) Sun'],
  ['numbers with dashes', '1 - Rain\n2 – Thick fog\n3: Sun'],
  ['numbers without spaces', '1.Rain\n2.Thick fog\n3.Sun'],
  ['bare numbers', '1 Rain\n2 Thick fog\n3 Sun'],
  ['Markdown numbering', '1. Rain\n1. Thick fog\n1. Sun'],
  ['a wrapped line', '1. Rain\n2. Thick\nfog\n3. Sun'],
  ['numbers on their own lines', '1\nRain\n2\nThick fog\n3\nSun'],
  ['spreadsheet cells', 'Roll\tResult\n1\tRain\n2\tThick fog\n3\tSun'],
  ['CSV', 'Roll,Result\n1,Rain\n2,"Thick fog"\n3,Sun\n,'],
  ['CSV with every cell quoted', '"1","Rain",\n"2","Thick fog",\n"3","Sun",'],
  ['a line break inside a cell', '1\tRain\n2\t"Thick\nfog"\n3\tSun'],
  ['numbers in the last column', 'Result\tRoll\nRain\t1\nThick fog\t2\nSun\t3'],
  ['a code fence', '```text\nRain\nThick fog\nSun\n```'],
  ['a Markdown table', '| d3 | Sky |\n|---|:--|\n| 1 | Rain |\n| 2 | Thick fog |\n| 3 | Sun |'],
  ['a die heading', 'd3 Weather\nRain\nThick fog\nSun'],
])('parseTableText reads %s', (_description, text) => {
  expect(parseTableText(text).table).toEqual({
    dice: 'd3',
    rows: [
      { min: 1, max: 1, text: 'Rain' },
      { min: 2, max: 2, text: 'Thick fog' },
      { min: 3, max: 3, text: 'Sun' },
    ],
  });
});

test.each(['1-60 Rain\n61-100 Sun', '01–60. Rain\n61–00. Sun', '1 to 60: Rain\n61 - 100: Sun'])(
  'parseTableText reads the ranges of %j',
  (text) => {
    expect(formatTableText(parseTableText(text).table)).toBe('1–60. Rain\n61–100. Sun');
  },
);

test.each([
  ['2-6 Rain\n7 Fog\n8-12 Sun', '2d6'],
  ['3-10 Rain\n11-18 Sun', '3d6'],
  ['d4+d6 Weather\n2-5 Rain\n6-10 Sun', 'd4+d6'],
])('the dice of %j are %s', (text, expected) => {
  expect(parseTableText(text).table.dice).toBe(expected);
});

test.each([
  [['3 goblins', '2 wolves', '12 bats']],
  [['2 goblins', '3 wolves', '4 orcs']],
  [['1d2 goblins', '2d6 wolves', 'An ogre']],
  [['1,000 coins', '2.5 pounds of salt', '10-foot pole']],
])('the amounts in %j stay in the text', (lines) => {
  expect(listTexts(lines.join('\n'))).toEqual(lines);
});

test('an amount after a number and a dash stays in the text', () => {
  expect(listTexts('1 - 3 goblins\n2 - An ogre\n3 - 12 bats')).toEqual([
    '3 goblins',
    'An ogre',
    '12 bats',
  ]);
});

test('a d66 table has 36 equally likely rows', () => {
  const faces = [1, 2, 3, 4, 5, 6];
  const text = faces.flatMap((tens) => faces.map((units) => `${tens}${units} Result`)).join('\n');

  expect(parseTableText(text).table.rows.at(-1)).toEqual({ min: 36, max: 36, text: 'Result' });
});

test.each([
  ['one line', 'Rain', 'Enter at least two results'],
  ['a gap', '1-3 Rain\n5-6 Sun', 'Line 2 starts at 5, but 4 comes next'],
  ['an overlap', '1-3. Rain\n\n3-6. Sun', 'Line 3 starts at 3, but 4 comes next'],
  ['an overlap of bare ranges', '1-3 Rain\n3-6 Sun', 'Line 2 starts at 3, but 4 comes next'],
  ['a reversed range', '1. Rain\n6-2. Sun', 'Line 2 runs backwards'],
  ['an empty row', '1. Rain\n2.\n3. Sun', 'Line 2 has a number but no result'],
  ['totals that no dice roll', '5. Rain\n6. Sun', 'No dice roll 5 to 6'],
  ['too many rows', 'Rain\n'.repeat(1001), 'a d1000 at most'],
  ['too much text', 'x'.repeat(200_001), '200,000 characters or fewer'],
])('parseTableText refuses %s', (_description, text, expected) => {
  expect(() => parseTableText(text)).toThrow(expected);
});

const fragments = fc.constantFrom(
  '1',
  '2',
  '3',
  '00',
  '-',
  '. ',
  ' ',
  '\n',
  '\n',
  '\t',
  '|',
  'd6',
  'Fog',
);
const acceptedTables = fc
  .array(fragments, { minLength: 4, maxLength: 30, size: 'max' })
  .map((parts) => tableTextSchema.safeParse(parts.join('')).data?.table)
  .filter((table) => table !== undefined);

test('any accepted table has a row for its highest total', () => {
  fc.assert(
    fc.property(acceptedTables, (table) => {
      expect(rollOnTable(table, (sideCount) => sideCount).row).toBe(table.rows.at(-1));
    }),
  );
});

test('any accepted table is unchanged by formatting and parsing', () => {
  fc.assert(
    fc.property(acceptedTables, (table) => {
      expect(parseTableText(formatTableText(table)).table).toEqual(table);
    }),
    { numRuns: 1000 },
  );
});
