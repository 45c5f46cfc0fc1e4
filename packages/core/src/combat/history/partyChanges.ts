import { eq } from 'drizzle-orm';
import type { Reader, Transaction } from '../../database/index.ts';
import { getGameSystem, type CombatantStats } from '../../gameSystems/index.ts';
import { characterTable, listCharacters } from '../../party/index.ts';
import { capitalizeText } from '../../text/index.ts';
import type { Combat, Combatant } from '../combat.ts';
import { getCombatRules } from '../rules/updateCombatants.ts';
import { listLastingConditions } from '../summary.ts';

/** What a fight can change about a character. */
interface CharacterState {
  hp: number;
  conditions: string[];
  stats: CombatantStats;
}

export interface PartyChange {
  characterId: string;
  before: CharacterState;
  after: CharacterState;
}

function getFinalState(row: Combatant): CharacterState {
  const statusNames = row.status ? [capitalizeText(row.status)] : [];
  const conditions = [...statusNames, ...listLastingConditions(row)];
  return { hp: row.hp, conditions, stats: row.stats };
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
    return { characterId: id, before: { hp, conditions, stats }, after: getFinalState(row) };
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
