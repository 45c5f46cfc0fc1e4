import { memoizeByReference } from '../memoize/index.ts';
import {
  EMPTY_PLAYER_COMBAT,
  type PlayerCombat,
  type PlayerCombatRow,
} from '../playerView/index.ts';
import { findActiveCombatant, formatCombatantName, type Combat, type Combatant } from './combat.ts';
import { getHealthBand } from './hitPoints.ts';

function createPlayerRow(combatant: Combatant): PlayerCombatRow {
  const { alias } = combatant;
  return {
    id: combatant.id,
    name: alias ? alias.name : formatCombatantName(combatant),
    number: alias ? null : combatant.number,
    art: alias ? alias.art : combatant.art,
    healthBand: getHealthBand(combatant),
  };
}

export const createPlayerCombat = memoizeByReference((combat: Combat): PlayerCombat => {
  const rows = combat.combatants.filter(({ revealed }) => revealed).map(createPlayerRow);
  if (rows.length === 0) return EMPTY_PLAYER_COMBAT;

  const { round, activeCombatantId, combatantIds } = combat.playerTurn;
  if (combatantIds) {
    rows.sort((left, right) => combatantIds.indexOf(left.id) - combatantIds.indexOf(right.id));
  }
  const activeRow = rows.find(({ id }) => id === activeCombatantId);
  return { round, activeRowId: activeRow?.id ?? null, rows };
});

/** Shows players the current turn, unless it is that of a hidden combatant. */
export function updatePlayerTurn(combat: Combat): Combat {
  if (!findActiveCombatant(combat)?.revealed) return combat;
  const { round, activeCombatantId } = combat;
  return { ...combat, playerTurn: { round, activeCombatantId } };
}
