import {
  findMonster,
  listMonsters,
  type BestiaryMonster,
  type MonsterSources,
} from '../../bestiary/index.ts';
import type { PlayerCharacter } from '../../party/index.ts';
import type { CharacterSheetDraft } from '../drafts/characterSheetDraft.ts';
import type { MonsterDraft } from '../drafts/monsterDraft.ts';

function isSameName(storedName: string, importedName: string | undefined): boolean {
  const getKey = (name: string): string =>
    name.normalize().toLowerCase().replace(/\s+/g, ' ').replaceAll('’', "'");
  return importedName !== undefined && getKey(storedName) === getKey(importedName);
}

export function findExistingCharacter(
  party: readonly PlayerCharacter[],
  draft: CharacterSheetDraft,
): PlayerCharacter | null {
  return party.find(({ sheet }) => isSameName(sheet.name, draft.name)) ?? null;
}

/** Finds the monster with the name of `draft`, preferring a custom monster to a bundled one. */
export async function findExistingMonster(
  sources: MonsterSources,
  draft: MonsterDraft,
): Promise<BestiaryMonster | null> {
  const monsters = await listMonsters(sources, draft.system);
  const matches = monsters.filter(({ name }) => isSameName(name, draft.name));
  const match = matches.find(({ isCustom }) => isCustom) ?? matches[0];
  return match ? findMonster(sources, match.id) : null;
}
