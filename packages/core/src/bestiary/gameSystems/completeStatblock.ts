import {
  DND5E_CHALLENGES,
  EMPTY_DND5E_STATBLOCK,
  getAbilityModifier,
  getChallengeXp,
  type Dnd5eStatblock,
  type PirateBorgShip,
  type PirateBorgStatblock,
  type Statblock,
} from '../../gameSystems/index.ts';

const DEFAULT_LEGENDARY_ACTION_COUNT = 3;

type WithSystem<Full extends Statblock> = Partial<Full> & Pick<Full, 'system'>;
export type PartialStatblock = WithSystem<Dnd5eStatblock> | WithSystem<PirateBorgStatblock>;

const DEFAULT_PIRATE_BORG_STATBLOCK: PirateBorgStatblock = {
  system: 'pirateborg',
  name: '',
  type: '',
  challenge: 'Trouble',
  hp: 8,
  armorTier: 0,
  armorLabel: '',
  morale: 7,
  actions: [],
  specialRules: [],
  description: '',
  ship: null,
};

export const DEFAULT_PIRATE_BORG_SHIP: PirateBorgShip = {
  agility: 0,
  speed: 4,
  crewSkill: 0,
  broadsides: { count: 1, damage: 'd6' },
  smallArms: { count: 1, damage: 'd4' },
  ram: 'd4',
  minCrew: 3,
  maxCrew: 10,
  cargo: 2,
};

function completeDnd5eStatblock(partial: Partial<Dnd5eStatblock>): Dnd5eStatblock {
  const { challenge, abilities, legendaryActions } = { ...EMPTY_DND5E_STATBLOCK, ...partial };
  return {
    ...EMPTY_DND5E_STATBLOCK,
    xp: DND5E_CHALLENGES.includes(challenge) ? getChallengeXp(challenge) : 0,
    initMod: getAbilityModifier(abilities.dex),
    legendaryActionCount: legendaryActions.length > 0 ? DEFAULT_LEGENDARY_ACTION_COUNT : 0,
    ...partial,
  };
}

/** Fills the absent fields with values derived from the others, or with defaults. */
export function completeStatblock(partial: PartialStatblock): Statblock {
  const definedEntries = Object.entries<unknown>(partial).filter(
    ([, value]) => value !== undefined,
  );
  const fields = Object.fromEntries(definedEntries) as PartialStatblock;
  return fields.system === 'dnd5e'
    ? completeDnd5eStatblock(fields)
    : { ...DEFAULT_PIRATE_BORG_STATBLOCK, ...fields };
}
