import type { AppCore } from '@tableside/core/appCore';
import {
  addCustomMonster,
  completeStatblock,
  listMonsters,
  type CustomMonsterValues,
} from '@tableside/core/bestiary';
import type { GameSystemId } from '@tableside/core/gameSystems';

const SAMPLE_MONSTERS: Record<GameSystemId, CustomMonsterValues> = {
  dnd5e: {
    art: { figure: 'crowned-skull', palette: 'teal', backdrop: 'reef', seed: 3, imagePath: null },
    statblock: completeStatblock({
      system: 'dnd5e',
      name: 'Tidebound Regent',
      type: 'Undead',
      alignment: 'lawful evil',
      challenge: '4',
      ac: 16,
      acNote: 'barnacled mail',
      hp: 75,
      hitDice: '10d8 + 30',
      speed: '25 ft., swim 40 ft.',
      abilities: { str: 18, dex: 10, con: 16, int: 11, wis: 13, cha: 16 },
      senses: 'darkvision 60 ft., passive Perception 11',
      languages: 'Aquan, Common',
      actions: [
        {
          name: 'Coral Sceptre',
          text: 'Melee Weapon Attack: +6 to hit, reach 5 ft., one target. Hit: 13 (2d8 + 4) bludgeoning damage plus 7 (2d6) cold damage.',
        },
        {
          name: 'Undertow (Recharge 5–6)',
          text: 'Each creature within 20 feet makes a DC 14 Strength saving throw. On a failure it is pulled 15 feet and knocked prone.',
        },
      ],
    }),
  },
  pirateborg: {
    art: { figure: 'spectre', palette: 'violet', backdrop: 'shore', seed: 3, imagePath: null },
    statblock: completeStatblock({
      system: 'pirateborg',
      name: 'The Wet Sexton',
      type: 'Undead',
      challenge: 'Dangerous',
      hp: 18,
      armorTier: 1,
      morale: null,
      actions: [{ name: 'Bell clapper', damage: 'd8' }],
      specialRules: [
        {
          name: 'Toll',
          text: 'Everyone in earshot tests Spirit DR12 or wades d6 steps out to sea.',
        },
      ],
      description: 'The parish sank in 1692. Attendance has never been better.',
    }),
  },
};

/** Campaigns share custom monsters, so a second sample campaign adds none. */
export async function addSampleMonster(core: AppCore, system: GameSystemId): Promise<void> {
  const sample = SAMPLE_MONSTERS[system];
  const monsters = await listMonsters(core, system);
  if (monsters.some(({ name }) => name === sample.statblock.name)) return;
  await core.runCommand(addCustomMonster, sample);
}
