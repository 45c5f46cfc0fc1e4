import type { Art } from '../../art/index.ts';
import { completeStatblock } from '../../bestiary/index.ts';
import { getGameSystem, type Statblock } from '../../gameSystems/index.ts';
import {
  completeSheet,
  type CharacterDraft,
  type PartialCharacterSheet,
  type PlayerCharacter,
} from '../../party/index.ts';
import type { CharacterSheetDraft } from '../drafts/characterSheetDraft.ts';
import type { MonsterDraft } from '../drafts/monsterDraft.ts';

interface CharacterFormValues {
  values: CharacterDraft;
  unreadPaths: string[];
}

/** Shortens a single class from "Monk 13" to "Monk", since the sheet has a level of its own. */
function createPartialSheet(draft: CharacterSheetDraft): PartialCharacterSheet {
  return 'level' in draft
    ? { ...draft, class: draft.class?.replace(/^([^/]+) \d+$/, '$1') }
    : draft;
}

export function createNewCharacter(draft: CharacterSheetDraft, art: Art): CharacterFormValues {
  const { emptyCharacter } = getGameSystem(draft.system);
  const { sheet, unreadPaths } = completeSheet(emptyCharacter, createPartialSheet(draft));
  return { values: { sheet, art, source: 'import' }, unreadPaths };
}

/** Keeps the portrait, wounds and conditions of `character`, and each field that `draft` lacks. */
export function createUpdatedCharacter(
  character: PlayerCharacter,
  draft: CharacterSheetDraft,
): CharacterFormValues {
  const { sheet } = completeSheet(character.sheet, createPartialSheet(draft));
  // The stored sheet can have optional fields, such as gear, which no file is expected to hold.
  const { unreadPaths } = createNewCharacter(draft, character.art);
  const isWounded = character.hp < Math.min(character.sheet.maxHp, sheet.maxHp);
  return {
    values: { ...character, sheet, source: 'import', hp: isWounded ? character.hp : null },
    unreadPaths,
  };
}

/** Replaces `statblock`, except for the fields that `draft` marks as unread. */
export function createUpdatedStatblock(statblock: Statblock, draft: MonsterDraft): Statblock {
  const unreadFields: readonly string[] = draft.unreadFields;
  const keptEntries = Object.entries(statblock).filter(([field]) => unreadFields.includes(field));
  return completeStatblock({ ...Object.fromEntries(keptEntries), ...draft });
}
