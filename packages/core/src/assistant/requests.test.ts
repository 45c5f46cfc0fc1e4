import { expect, test } from 'vitest';
import { EMPTY_DND5E_CHARACTER, EMPTY_PIRATE_BORG_CHARACTER } from '../gameSystems/index.ts';
import { anonymizeParty } from './requests.ts';

test('anonymizeParty removes every text of a sheet', () => {
  const sheet = { ...EMPTY_PIRATE_BORG_CHARACTER, name: 'Secret', class: 'Secret', gear: 'Secret' };

  expect(JSON.stringify(anonymizeParty([{ sheet }]))).not.toContain('Secret');
});

test('anonymizeParty keeps the numbers that rate an encounter', () => {
  const sheet = { ...EMPTY_DND5E_CHARACTER, level: 7, maxHp: 52 };

  expect(anonymizeParty([{ sheet }])).toMatchObject([{ level: 7, maxHp: 52 }]);
});
