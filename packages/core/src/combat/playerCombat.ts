import { memoizeByReference } from '../memoize/index.ts';
import {
  EMPTY_PLAYER_COMBAT,
  type PlayerCombat,
  type PlayerCombatRow,
} from '../playerView/index.ts';
import { formatCombatantName, type Combat, type Combatant } from './combat.ts';
import { getHealthBand } from './hitPoints.ts';

function createPlayerRow(combatant: Combatant): PlayerCombatRow {
  return {
    id: combatant.id,
    name: formatCombatantName(combatant),
    number: combatant.number,
    art: combatant.art,
    healthBand: getHealthBand(combatant),
  };
}

export const createPlayerCombat = memoizeByReference((combat: Combat): PlayerCombat => {
  const rows = combat.combatants.filter(({ revealed }) => revealed).map(createPlayerRow);
  if (rows.length === 0) return EMPTY_PLAYER_COMBAT;

  const activeRow = rows.find(({ id }) => id === combat.playerTurn.activeCombatantId);
  return { round: combat.playerTurn.round, activeRowId: activeRow?.id ?? null, rows };
});
