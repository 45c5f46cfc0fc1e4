import {
  createPlayerCombat,
  formatCombatantName,
  isCreature,
  type Combat,
  type Combatant,
} from '../../combat/index.ts';
import type { MapTokenElement, MapTokenView } from '../../drawing/index.ts';
import type { PlayerCharacter } from '../../party/index.ts';

/** A creature in the fight, or a character outside it. */
export interface MapTokenOwner {
  /** The values of a token's `combatantId` that refer to this owner. A new token takes the first. */
  ids: readonly [string, ...string[]];
  isOnPartySide: boolean;
  isRevealed: boolean;
  appearance: Omit<MapTokenView, 'frame'>;
}

function createCombatantOwner(
  combatant: Combatant,
  appearance: MapTokenOwner['appearance'],
): MapTokenOwner {
  const { id, refType, refId, side, revealed } = combatant;
  return {
    // A token with a character's id outlasts the fight.
    ids: refType === 'pc' && refId !== null ? [refId, id] : [id],
    isOnPartySide: side === 'party',
    isRevealed: revealed,
    appearance,
  };
}

function listOwnersOutsideCombat(
  { combatants }: Combat,
  characters: readonly PlayerCharacter[],
): MapTokenOwner[] {
  return characters
    .filter(({ id }) => !combatants.some(({ refId }) => refId === id))
    .map(({ id, sheet, art }) => ({
      ids: [id],
      isOnPartySide: true,
      isRevealed: true,
      appearance: { id, name: sheet.name, number: null, art, isActive: false, isDown: false },
    }));
}

/** Lists the owners as the GM sees them. */
export function listMapTokenOwners(
  combat: Combat,
  characters: readonly PlayerCharacter[],
): MapTokenOwner[] {
  const combatantOwners = combat.combatants.filter(isCreature).map((combatant) => {
    const { id, number, art, hp } = combatant;
    const name = formatCombatantName(combatant);
    const isActive = id === combat.activeCombatantId;
    return createCombatantOwner(combatant, { id, name, number, art, isActive, isDown: hp === 0 });
  });
  return [...combatantOwners, ...listOwnersOutsideCombat(combat, characters)];
}

/** Starts from the players' rows, so an owner has the same hidden state, alias and order as its row. */
export function listPlayerMapTokenOwners(
  combat: Combat,
  characters: readonly PlayerCharacter[],
): MapTokenOwner[] {
  const { rows, activeRowId } = createPlayerCombat(combat);
  const combatantOwners = rows.flatMap(({ id, name, number, art, healthBand }) => {
    const combatant = combat.combatants.find((candidate) => candidate.id === id);
    if (!combatant) return [];
    const isActive = id === activeRowId;
    const isDown = healthBand === 'down';
    return createCombatantOwner(combatant, { id, name, number, art, isActive, isDown });
  });
  return [...combatantOwners, ...listOwnersOutsideCombat(combat, characters)];
}

export function findMapToken(
  mapTokens: readonly MapTokenElement[],
  { ids }: MapTokenOwner,
): MapTokenElement | undefined {
  return mapTokens.find(({ combatantId }) => ids.includes(combatantId));
}

export function createMapTokenViews(
  mapTokens: readonly MapTokenElement[],
  owners: readonly MapTokenOwner[],
): MapTokenView[] {
  return owners.flatMap((owner) => {
    const frame = findMapToken(mapTokens, owner)?.frame;
    return frame ? { ...owner.appearance, frame } : [];
  });
}
