import { createRandomArt, type Art, type ArtOptions } from '@tableside/core/art';
import type { AssistantExchange } from '@tableside/core/assistant';
import type { ResultOfKind } from '@tableside/core/backendApi';
import { MONSTER_ART_OPTIONS, type PartialStatblock } from '@tableside/core/bestiary';
import { suggestCharacterArt, suggestMonsterArt } from '@tableside/core/imports';
import { createSeededRandom } from '@tableside/core/random';
import { useMemo } from 'react';
import { useGameSystem } from '../../../hooks/index.ts';
import { useMonsters } from '../../bestiary/useMonster.ts';
import { useParty } from '../../party/useParty.ts';

/** `createdAt` is the seed, so a result has the same art in its card and in its review form. */
function useDefaultArt({ createdAt }: AssistantExchange, options: ArtOptions): Art {
  return useMemo(
    () => createRandomArt(createSeededRandom(createdAt), options),
    [createdAt, options],
  );
}

/** Returns the saved monster's art, or else a suggestion. It is undefined while the bestiary loads. */
export function useMonsterArt(
  exchange: AssistantExchange,
  draft: PartialStatblock,
): Art | undefined {
  const monsters = useMonsters(draft.system);
  const defaultArt = useDefaultArt(exchange, MONSTER_ART_OPTIONS[draft.system]);
  if (monsters === undefined) return undefined;

  const savedMonster = monsters.find(({ id }) => id === exchange.savedRecordId);
  return savedMonster?.art ?? suggestMonsterArt(draft, monsters, defaultArt);
}

/** Returns the saved character's art, or else a suggestion. */
export function useCharacterArt(
  exchange: AssistantExchange,
  sheet: ResultOfKind<'character'>,
): Art {
  const savedCharacter = useParty()?.find(({ id }) => id === exchange.savedRecordId);
  const defaultArt = useDefaultArt(exchange, useGameSystem().characterArtOptions);
  return savedCharacter?.art ?? suggestCharacterArt(sheet, defaultArt);
}
