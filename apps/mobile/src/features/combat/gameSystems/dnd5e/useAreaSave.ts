import { formatCombatantName, type Combat, type Combatant } from '@tableside/core/combat';
import { rollAreaSave, type Dnd5eAreaSave, type Dnd5eHit } from '@tableside/core/gameSystems';
import { createDieRoller } from '@tableside/core/random';
import { useState } from 'react';
import { useAppCore, useServices } from '../../../../hooks/index.ts';
import type { Hits } from '../../damage/useHits.ts';

const NO_SAVE: Partial<Dnd5eHit> = {
  save: null,
  saveTotal: undefined,
  usesLegendaryResistance: false,
};

interface AreaSaveState {
  areaSave: Dnd5eAreaSave | null;
  /** Discards every earlier result, and rolls `save` for `targets`. */
  rollSaves: (save: Dnd5eAreaSave, targets: readonly Combatant[]) => void;
  /** Rolls `areaSave` for a target that is selected later, unless it has a result. */
  rollMissingSave: (target: Combatant) => void;
}

/** Rolls the monsters' saves. A character counts as failed until the GM enters its result. */
export function useAreaSave(combat: Combat, { getHit, changeHit }: Hits<Dnd5eHit>): AreaSaveState {
  const { rollLog } = useAppCore();
  const rollDie = createDieRoller(useServices().random);
  const [areaSave, setAreaSave] = useState<Dnd5eAreaSave | null>(null);

  function rollSave(save: Dnd5eAreaSave, target: Combatant): void {
    const { refType, stats } = target;
    if (refType !== 'monster' || stats.system !== 'dnd5e') {
      return changeHit(target, { save: 'failed' });
    }
    const { hit, result } = rollAreaSave(stats, save, rollDie);
    changeHit(target, hit);
    rollLog.addRoll({ ...result, combatantName: formatCombatantName(target) });
  }

  return {
    areaSave,
    rollSaves(save, targets) {
      setAreaSave(save);
      for (const combatant of combat.combatants) changeHit(combatant, NO_SAVE);
      for (const target of targets) rollSave(save, target);
    },
    rollMissingSave(target) {
      if (areaSave && getHit(target).save === null) rollSave(areaSave, target);
    },
  };
}
