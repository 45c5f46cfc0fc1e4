import { DND5E_CHALLENGES, DND5E_SIZES, dnd5eStatblockSchema } from '@tableside/core/gameSystems';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DND5E_CONCEPT } from '../../testing/modelAnswers.ts';
import { createDnd5eStatblock } from './dnd5eMonster.ts';

test('every concept becomes a valid statblock', () => {
  const score = fc.integer({ min: 1, max: 30 });
  const con = fc.integer({ min: 8, max: 30 });
  const choices = fc.record({
    size: fc.constantFrom(...DND5E_SIZES),
    challenge: fc.constantFrom(...DND5E_CHALLENGES),
    naturalArmorBonus: fc.integer({ min: 0, max: 8 }),
    abilities: fc.record({ str: score, dex: score, con, int: score, wis: score, cha: score }),
  });

  fc.assert(
    fc.property(choices, (fields) => {
      const statblock = createDnd5eStatblock({ ...DND5E_CONCEPT, ...fields });

      expect(dnd5eStatblockSchema.safeParse(statblock).error).toBeUndefined();
    }),
  );
});
