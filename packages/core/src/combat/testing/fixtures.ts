import { createActiveCampaign, openTestCore } from '@tableside/test';
import type { Command } from '../../commands/index.ts';
import { getGameSystem, type GameSystemId } from '../../gameSystems/index.ts';
import { EMPTY_COMBAT, type Combat, type Combatant } from '../combat.ts';
import { addCombatants } from '../commands.ts';
import { ANONYMOUS_ART, createNamedTemplate, type CombatantTemplate } from '../rules/templates.ts';

type Fields = Partial<Omit<Combatant, 'stats'>> & { system?: GameSystemId; stats?: object };

/** Returns a `rollDie` that yields `faces` in order, and throws if it is called once more. */
export function createFixedRoller(...faces: number[]) {
  return (sideCount: number) => {
    const face = faces.shift();
    if (face === undefined || face > sideCount)
      throw new RangeError(`face ${face} on d${sideCount}`);
    return face;
  };
}

export function createTemplate(name: string, { system = 'dnd5e', ...fields }: Fields = {}) {
  const template = createNamedTemplate(system, { name, hp: fields.hp ?? 10, art: ANONYMOUS_ART });
  return {
    ...template,
    ...fields,
    stats: { ...getGameSystem(system).defaultStats, ...fields.stats },
  };
}

/** Creates a revealed monster whose id is its name. */
export function createCombatant(name: string, fields: Fields = {}): Combatant {
  return {
    id: name,
    number: null,
    side: 'enemies',
    initiative: 10,
    tempHp: 0,
    conditions: [],
    status: null,
    revealed: true,
    isRevealedOnTurn: false,
    alias: null,
    ...createTemplate(name, fields),
  };
}

export function createCombat(
  combatants: Combatant[],
  activeCombatantId: string | null = null,
): Combat {
  const turn = { round: activeCombatantId ? 1 : 0, activeCombatantId };
  return { ...EMPTY_COMBAT, ...turn, playerTurn: turn, combatants };
}

/** Opens an app core whose active campaign has a fight between `templates`. */
export async function openFight(templates: CombatantTemplate[] = [], system?: GameSystemId) {
  let core = await openTestCore();
  const campaign = await createActiveCampaign(core, system);
  const getCombat = () => core.host.tableStore.getState().combat;

  function runCommand<Input>(command: Command<Input & { campaignId: string }>, input?: Input) {
    return core.runCommand(command, { ...(input as Input), campaignId: campaign.id });
  }

  await runCommand(addCombatants, { templates });
  return {
    campaign,
    runCommand,
    getCombat,
    getCore: () => core,
    findRow: (name: string) => getCombat().combatants.find((row) => row.name === name),
    listNames: () => getCombat().combatants.map(({ name }) => name),
    listIds: (...names: string[]) =>
      getCombat().combatants.flatMap(({ id, name }) => (names.includes(name) ? id : [])),
    async restartCore() {
      await core.close();
      core = await openTestCore(core.services);
    },
  };
}
