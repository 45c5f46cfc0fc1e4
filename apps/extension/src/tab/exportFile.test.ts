import { readServiceData } from '@tableside/core/imports';
import { createDndBeyondCharacter } from '@tableside/test';
import { expect, test } from 'vitest';
import { createExportFile } from './exportFile.ts';

function exportCharacter(fields: object) {
  const data = createDndBeyondCharacter(fields);
  return createExportFile(readServiceData(data), data);
}

test('account details are left out at every depth', () => {
  const { text } = exportCharacter({
    userId: 31,
    username: 'owner',
    readonlyUrl: '/profile/owner/characters/4100',
    campaign: { dmUsername: 'host', characters: [{ username: 'guest' }] },
    customItems: [{ name: 'Lucky coin', creatorName: 'owner' }],
  });

  expect(JSON.parse(text)).toEqual({
    v: 1,
    kind: 'character',
    data: createDndBeyondCharacter({ customItems: [{ name: 'Lucky coin' }] }),
  });
});

test.each([
  ['../Zoë: "Ash"', 'zoë-ash.tableside.json'],
  ['???', 'character.tableside.json'],
])('the name %s gives the file name %s', (name, expected) => {
  expect(exportCharacter({ name }).fileName).toBe(expected);
});
