import { BEASTS } from './monsters/beasts.ts';
import type { PirateBorgMonster } from './monsters/createMonsters.ts';
import { CULTISTS } from './monsters/cultists.ts';
import { NAVY } from './monsters/navy.ts';
import { PIRATES } from './monsters/pirates.ts';
import { SEA_HORRORS } from './monsters/seaHorrors.ts';
import { SMALL_SHIPS } from './monsters/smallShips.ts';
import { UNDEAD } from './monsters/undead.ts';
import { WARSHIPS } from './monsters/warships.ts';

export const PIRATE_BORG_MONSTERS: PirateBorgMonster[] = [
  ...PIRATES,
  ...NAVY,
  ...UNDEAD,
  ...SEA_HORRORS,
  ...BEASTS,
  ...CULTISTS,
  ...SMALL_SHIPS,
  ...WARSHIPS,
];
