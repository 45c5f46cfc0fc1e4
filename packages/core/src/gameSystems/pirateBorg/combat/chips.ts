import { formatModifier } from '../../../dice/index.ts';
import type { ActionChip } from '../../combatRules.ts';
import type { PirateBorgAction, PirateBorgShip, PirateBorgStatblock } from '../statblock.ts';
import { STANDARD_DR } from './rolls.ts';
import type { PirateBorgCombatAction, PirateBorgCombatant } from './types.ts';

type PirateBorgChip = ActionChip<PirateBorgCombatAction>;

const RAM_NOTE = 'Add 1 for each hex just moved. The other ship rolls its ram die too.';

function createDamageChip({ name, damage: dice, note }: PirateBorgAction): PirateBorgChip {
  return { label: name, detail: dice, action: { type: 'rollDamage', name, dice, note } };
}

function listShipChips({
  broadsides,
  smallArms,
  ram,
  crewSkill,
}: PirateBorgShip): PirateBorgChip[] {
  const batteries = Object.entries({ Broadsides: broadsides, 'Small arms': smallArms });
  const batteryChips = batteries.flatMap(([name, battery]): PirateBorgChip[] => {
    if (!battery) return [];
    const { count, damage: dice } = battery;
    const detail = count > 1 ? `${count} × ${dice}` : dice;
    return [{ label: name, detail, action: { type: 'fireBattery', name, dice, count, crewSkill } }];
  });
  return [
    ...batteryChips,
    createDamageChip({ name: 'Ram', damage: ram, note: RAM_NOTE }),
    {
      label: 'Repair',
      detail: formatModifier(crewSkill),
      action: { type: 'repairShip', crewSkill },
    },
  ];
}

export function listChips(
  { refType, stats }: PirateBorgCombatant,
  statblock: PirateBorgStatblock | null,
): PirateBorgChip[] {
  if (refType === 'pc') {
    const detail = formatModifier(stats.agility);
    return [{ label: 'Defence', detail, action: { type: 'rollDefence' } }];
  }

  const chips = statblock?.ship ? listShipChips(statblock.ship) : [];
  chips.push(...(statblock?.actions ?? []).map(createDamageChip));
  if (stats.morale !== null) {
    chips.push({ label: 'Morale', detail: '2d6', action: { type: 'rollMorale' } });
  }
  if (!stats.isShip) {
    const dr = statblock?.defenceDr ?? STANDARD_DR;
    chips.push({ label: 'Defend', detail: `DR${dr}`, action: { type: 'showDefence', dr } });
  }
  return [...chips, { label: 'Reaction', detail: '2d6', action: { type: 'rollReaction' } }];
}
