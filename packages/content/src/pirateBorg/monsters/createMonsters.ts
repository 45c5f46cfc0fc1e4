import type { Art } from '@tableside/core/art';
import type { PirateBorgStatblock } from '@tableside/core/gameSystems';

export interface PirateBorgMonster {
  statblock: PirateBorgStatblock;
  art: Pick<Art, 'figure' | 'palette' | 'backdrop'>;
}

interface MonsterDefinition
  extends
    Pick<PirateBorgStatblock, 'name' | 'challenge' | 'hp' | 'morale' | 'description'>,
    Partial<Pick<PirateBorgStatblock, 'defenceDr' | 'actions' | 'ship'>> {
  armor?: { tier: number; label: string };
  /** The text of each rule, by its name. */
  specialRules: Record<string, string>;
  art: PirateBorgMonster['art'];
}

export function createMonsters(
  type: string,
  definitions: MonsterDefinition[],
): PirateBorgMonster[] {
  return definitions.map(({ armor, specialRules, art, actions = [], ship = null, ...fields }) => ({
    statblock: {
      system: 'pirateborg',
      type,
      ...fields,
      armorTier: armor?.tier ?? 0,
      armorLabel: armor?.label ?? '',
      actions,
      specialRules: Object.entries(specialRules).map(([name, text]) => ({ name, text })),
      ship,
    },
    art,
  }));
}
