import { eq } from 'drizzle-orm';
import type { Reader } from '../database/index.ts';
import type { PlayerCharacter } from './character.ts';
import { characterTable } from './tables.ts';

export function listCharacters(reader: Reader, campaignId: string): Promise<PlayerCharacter[]> {
  return reader
    .select()
    .from(characterTable)
    .where(eq(characterTable.campaignId, campaignId))
    .orderBy(characterTable.createdAt);
}

export async function getCharacter(reader: Reader, characterId: string): Promise<PlayerCharacter> {
  const [character] = await reader
    .select()
    .from(characterTable)
    .where(eq(characterTable.id, characterId));
  if (character === undefined) throw new RangeError(`characterId ${characterId} does not exist`);
  return character;
}
