import { eq } from 'drizzle-orm';
import { defineCommand } from '../commands/index.ts';
import type { CharacterSheet, Rest, RestResult } from '../gameSystems/index.ts';
import type { RollDie } from '../random/index.ts';
import { isCharacterDead, selectConditionsAtHp, type PlayerCharacter } from './character.ts';
import { getCharacter } from './queries.ts';
import { characterTable } from './tables.ts';

export interface CharacterRecovery {
  characterId: string;
  healingAmount: number;
  sheet: CharacterSheet;
}

export function proposeRecovery(
  rest: Rest<CharacterSheet>,
  character: PlayerCharacter,
  rollDie: RollDie,
): CharacterRecovery & RestResult<CharacterSheet> {
  const { id: characterId, sheet, hp } = character;
  const emptyRecovery = { characterId, healingAmount: 0, sheet };
  if (isCharacterDead(character)) return { ...emptyRecovery, explanation: 'Dead' };

  const result = rest.getResult(character, rollDie);
  const hasEffect = hp < sheet.maxHp || result.sheet !== sheet;
  return hasEffect ? { characterId, ...result } : { ...emptyRecovery, explanation: 'Unhurt' };
}

export function getHealedHp({ hp, sheet }: PlayerCharacter, healingAmount: number): number {
  return Math.min(sheet.maxHp, hp + healingAmount);
}

/** Returns the input with which `revertRest` reverts the rest. */
export const applyRest = defineCommand({
  topics: ['party'],
  async execute(
    { transaction },
    recoveries: readonly CharacterRecovery[],
  ): Promise<PlayerCharacter[]> {
    const previousCharacters: PlayerCharacter[] = [];
    for (const { characterId, healingAmount, sheet } of recoveries) {
      const character = await getCharacter(transaction, characterId);
      const hp = getHealedHp(character, healingAmount);
      previousCharacters.push(character);
      await transaction
        .update(characterTable)
        .set({ sheet, hp, conditions: selectConditionsAtHp(character.conditions, hp) })
        .where(eq(characterTable.id, characterId));
    }
    return previousCharacters;
  },
});

export const revertRest = defineCommand({
  topics: ['party'],
  isAllowedWhenLocked: true,
  async execute({ transaction }, previousCharacters: readonly PlayerCharacter[]): Promise<void> {
    for (const { id, sheet, hp, conditions } of previousCharacters) {
      await transaction
        .update(characterTable)
        .set({ sheet, hp, conditions })
        .where(eq(characterTable.id, id));
    }
  },
});
