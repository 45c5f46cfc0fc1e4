import {
  createDndBeyondCharacter,
  createDndBeyondItem,
  createDndBeyondModifier,
  createRoll20Sheet,
  DND_BEYOND_MONSTER_HTML_2014,
  DND_BEYOND_MONSTER_HTML_2024,
  formatImportFile,
  ROLL20_2014_CHARACTER_VALUES,
  ROLL20_2014_NPC_VALUES,
  ROLL20_2024_CHARACTER_STORE,
  ROLL20_2024_NPC_STORE,
  ROLL20_PIRATE_NPC_VALUES,
  ROLL20_PIRATE_VALUES,
} from '@tableside/test';
import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { characterSheetSchema, statblockSchema } from '../../gameSystems/index.ts';
import { ImportFileError } from './importFileError.ts';
import { MAX_IMPORT_FILE_BYTES, parseImportFile, readImportFile } from './parseImportFile.ts';

const RANGER = createDndBeyondCharacter({
  name: 'Zoë "Ash" [Thorn]',
  inventory: [createDndBeyondItem({ armorTypeId: 1, armorClass: 11 })],
  modifiers: { feat: [createDndBeyondModifier('bonus', 'initiative', { value: 5 })] },
});
const CLERIC = createRoll20Sheet('Odo', ROLL20_2014_CHARACTER_VALUES);
const RANGER_FILE = formatImportFile('character', RANGER);
const CLERIC_FILE = formatImportFile('character', CLERIC);
const FILES = [
  RANGER_FILE,
  CLERIC_FILE,
  formatImportFile('character', createRoll20Sheet('Pip', { store: ROLL20_2024_CHARACTER_STORE })),
  formatImportFile('character', createRoll20Sheet('Meg', ROLL20_PIRATE_VALUES)),
  formatImportFile('monster', { html: DND_BEYOND_MONSTER_HTML_2014 }),
  formatImportFile('monster', { html: DND_BEYOND_MONSTER_HTML_2024 }),
  formatImportFile('monster', createRoll20Sheet('Ringer', ROLL20_2014_NPC_VALUES)),
  formatImportFile(
    'monster',
    createRoll20Sheet('Imp', { appState: 'npc', store: ROLL20_2024_NPC_STORE }),
  ),
  formatImportFile('monster', createRoll20Sheet('Warden', ROLL20_PIRATE_NPC_VALUES)),
];

function indentJson(text: string) {
  return JSON.stringify(JSON.parse(text), null, '\t');
}

test('a character has the field names of the data model', () => {
  expect(parseImportFile(RANGER_FILE)).toMatchObject({
    kind: 'character',
    character: {
      name: 'Zoë "Ash" [Thorn]',
      class: 'Ranger 5',
      level: 5,
      maxHp: 44,
      ac: 14,
      initMod: 8,
    },
  });
});

test.each([
  ['a bare D&D Beyond character', RANGER, RANGER_FILE],
  ['a D&D Beyond response', { id: 0, success: true, data: RANGER }, RANGER_FILE],
  ['a VTTES 2 export', { schema_version: 2, ...CLERIC }, CLERIC_FILE],
  ['a VTTES 3 export', { schema_version: 3, type: 'character', character: CLERIC }, CLERIC_FILE],
  [
    'a Better20 export',
    {
      schema_version: 1,
      character: {
        attributes: { name: 'Odo', charactersheetname: 'ogl5e' },
        attribs: CLERIC.attribs,
      },
    },
    CLERIC_FILE,
  ],
])('%s gives the same record as the extension’s file', (_, json, extensionFile) => {
  expect(parseImportFile(JSON.stringify(json))).toEqual(parseImportFile(extensionFile));
});

test.each([
  ['a byte-order mark', (text) => `\ufeff${text}`],
  ['indentation', indentJson],
  ['CRLF line ends', (text) => `${indentJson(text)}\n`.replaceAll('\n', '\r\n')],
  ['CR line ends', (text) => indentJson(text).replaceAll('\n', '\r')],
  ['escaped characters', (text) => text.replaceAll('ë', '\\u00eb').replaceAll('/', '\\/')],
])('a file saved with %s gives the same record', (_, reformatText) => {
  expect(FILES.map(reformatText).map(parseImportFile)).toEqual(FILES.map(parseImportFile));
});

test.each([
  ['an empty file', ' \n', 'The file is empty.'],
  ['a PDF', '%PDF-1.7', 'It isn’t a JSON file in UTF-8.'],
  [
    'a truncated file',
    RANGER_FILE.slice(0, 200),
    'The file is damaged or cut short. Export it again.',
  ],
  ['other JSON', '{"name":"Odo"}', 'It holds no D&D Beyond or Roll20 character or monster.'],
  [
    'a list of records',
    `[${CLERIC_FILE},${CLERIC_FILE}]`,
    'It holds a list. Use one file for each character or monster.',
  ],
  [
    'a later version',
    RANGER_FILE.replace('"v":1', '"v":2'),
    'This app reads version 1 files, and this is another version. Update the app and the extension.',
  ],
  [
    'the wrong kind',
    formatImportFile('monster', RANGER),
    'It holds a character, but its “kind” says otherwise.',
  ],
  [
    'a damaged field',
    RANGER_FILE.replace('"level":5', '"level":"five"'),
    'It looks like a D&D Beyond character, but “classes.0.level” is missing or damaged.',
  ],
  [
    'a saved error response',
    '{"success":false,"data":{}}',
    'It holds an error from D&D Beyond. The character may be private.',
  ],
  [
    'a page without a statblock',
    formatImportFile('monster', { html: '<p>Sign in</p>' }),
    'Its page holds no D&D Beyond statblock.',
  ],
  [
    'a sheet of another game',
    JSON.stringify(createRoll20Sheet('Ada', { sanity: 60 })),
    'This isn’t Roll20’s D&D 2014, D&D 2024 or Pirate Borg sheet.',
  ],
  [
    'an oversized file',
    RANGER_FILE.padEnd(MAX_IMPORT_FILE_BYTES + 1),
    'The file is larger than 10 MB.',
  ],
  ['deep nesting', '['.repeat(65) + ']'.repeat(65), 'Its data is nested more than 64 levels deep.'],
])('%s is refused with its cause', (_, text, reason) => {
  expect(() => parseImportFile(text)).toThrow(
    expect.objectContaining({ message: 'Not a recognised import file', reason }),
  );
});

test('a name is reduced to one line', () => {
  const text = formatImportFile('character', { ...RANGER, name: 'Ysolde\u00a0the\nRed\0' });

  expect(parseImportFile(text).character.name).toBe('Ysolde the Red');
});

test('brackets inside a string do not count as nesting', () => {
  const text = formatImportFile('character', { ...RANGER, notes: `\\"${'['.repeat(100)}` });

  expect(parseImportFile(text).kind).toBe('character');
});

test('readImportFile does not read an oversized file', async () => {
  const file = { byteLength: MAX_IMPORT_FILE_BYTES + 1, readBytes: vi.fn() };

  await expect(readImportFile(file)).rejects.toThrow('Not a recognised import file');

  expect(file.readBytes).not.toHaveBeenCalled();
});

describe('the result is valid fields or an ImportFileError', () => {
  function expectValidFieldsOrRefusal(text: string) {
    let record;
    try {
      record = parseImportFile(text);
    } catch (error) {
      expect(error).toBeInstanceOf(ImportFileError);
      return;
    }
    const draft = record[record.kind];
    const { options } = record.kind === 'character' ? characterSheetSchema : statblockSchema;
    expect(options.some((schema) => schema.partial().safeParse(draft).success)).toBe(true);
  }

  function replaceJsonValue(text: string, valueIndex: number, replacement: unknown) {
    let index = 0;
    return JSON.stringify(
      JSON.parse(text, (_, value) => (index++ === valueIndex ? replacement : value)),
    );
  }

  const file = fc.constantFrom(...FILES);

  test('for arbitrary text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), expectValidFieldsOrRefusal),
    );
  });

  test('for a file with one value replaced', () => {
    const value = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.constantFrom('__proto__', 'constructor', 1e308, -1, ''),
    );

    fc.assert(
      fc.property(file, fc.nat(160), value, (text, valueIndex, replacement) =>
        expectValidFieldsOrRefusal(replaceJsonValue(text, valueIndex, replacement)),
      ),
      { numRuns: 1000 },
    );
  });

  test('for a file with a passage overwritten', () => {
    fc.assert(
      fc.property(file, fc.nat(3000), fc.nat(80), fc.string(), (text, start, length, insertion) =>
        expectValidFieldsOrRefusal(text.slice(0, start) + insertion + text.slice(start + length)),
      ),
      { numRuns: 500 },
    );
  });
});
