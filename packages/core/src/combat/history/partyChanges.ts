import { eq } from 'drizzle-orm';
import type { Reader, Transaction } from '../../database/index.ts';
import { getGameSystem } from '../../gameSystems/index.ts';
import { characterTable, listCharacters } from '../../party/index.ts';
import type { CharacterState, Combat } from '../combat.ts';
import { mergeCharacterState } from '../rules/characterState.ts';
import { getCombatRules } from '../rules/updateCombatants.ts';

export interface PartyChange {
  characterId: string;
  before: CharacterState;
  after: CharacterState;
}

/** Lists a change for each character that has left the fight. Without one, it runs no query. */
export async function listPartyChanges(
  reader: Reader,
  campaignId: string,
  previousCombat: Combat,
  combat: Combat,
): Promise<PartyChange[]> {
  const removedRows = previousCombat.combatants.filter(
    ({ id, refType }) => refType === 'pc' && combat.combatants.every((row) => row.id !== id),
  );
  if (removedRows.length === 0) return [];

  return (await listCharacters(reader, campaignId)).flatMap(({ id, hp, conditions, sheet }) => {
    const row = removedRows.find(({ refId }) => refId === id);
    if (!row) return [];
    const stats = getGameSystem(sheet.system).createCharacterStats(sheet);
    const before = { hp, conditions, stats };
    return { characterId: id, before, after: mergeCharacterState(row, before) };
  });
}

/** Writes one side of `changes` to the party. It skips a character that has been deleted since. */
export async function writePartyChanges(
  transaction: Transaction,
  campaignId: string,
  changes: readonly PartyChange[],
  stateName: 'before' | 'after',
): Promise<void> {
  if (changes.length === 0) return;
  for (const { id, sheet } of await listCharacters(transaction, campaignId)) {
    const state = changes.find(({ characterId }) => characterId === id)?.[stateName];
    if (!state) continue;
    await transaction
      .update(characterTable)
      .set({
        hp: Math.min(state.hp, sheet.maxHp),
        conditions: state.conditions,
        sheet: getCombatRules(state).updateSheet(sheet, state.stats),
      })
      .where(eq(characterTable.id, id));
  }
}
