import type { ArtSource } from '../../../packSource.ts';
import type { ArtTable } from './artTable.ts';
import { BEAST_ART } from './beasts.ts';
import { CREATURE_ART } from './creatures.ts';
import { DRAGON_ART } from './dragons.ts';

const MONSTER_ART: ArtTable = { ...BEAST_ART, ...CREATURE_ART, ...DRAGON_ART };

export function getMonsterArt(monsterName: string): ArtSource {
  const entry = MONSTER_ART[monsterName];
  if (entry === undefined) throw new RangeError(`monsterName "${monsterName}" has no art`);
  const [figure, palette, backdrop] = entry;
  return { figure, palette, backdrop };
}
