import { ATTACK_BONUS_PATTERN } from '../../../dice/index.ts';
import type { Dnd5eFeature, Dnd5eStatblock } from '../../../gameSystems/index.ts';
import { readField, type Reading } from '../../drafts/draft.ts';
import { createDnd5eMonsterDraft, type Dnd5eMonsterDraft } from '../../drafts/monsterDraft.ts';
import { readSection } from '../../statblockText/gameSystems/dnd5e/readBody.ts';
import { readTypeText } from '../../statblockText/gameSystems/dnd5e/readTitle.ts';
import { readChallenge } from '../../statblockText/gameSystems/dnd5e/statisticValues.ts';
import {
  ABILITY_NAMES,
  collectSaves,
  DEFAULT_ABILITY_SCORE,
  formatSkills,
  mapAbilities,
} from '../dnd5eRules.ts';
import { formatAttack } from './attackText.ts';
import { get2014Initiative } from './read2014Character.ts';
import {
  convertToNumber,
  findMaximum,
  findNumber,
  getNumberOrText,
  getText,
  listRows,
  type Row,
  type Sheet,
} from './sheet.ts';

const TEXT_FIELDS = [
  { label: 'Armor', field: 'acNote', attribute: 'npc_actype' },
  { label: 'Hit dice', field: 'hitDice', attribute: 'npc_hpformula' },
  { label: 'Speed', field: 'speed', attribute: 'npc_speed' },
  { label: 'Vulnerabilities', field: 'vulnerabilities', attribute: 'npc_vulnerabilities' },
  { label: 'Resistances', field: 'resistances', attribute: 'npc_resistances' },
  { label: 'Immunities', field: 'immunities', attribute: 'npc_immunities' },
  {
    label: 'Condition immunities',
    field: 'conditionImmunities',
    attribute: 'npc_condition_immunities',
  },
  { label: 'Senses', field: 'senses', attribute: 'npc_senses' },
  { label: 'Languages', field: 'languages', attribute: 'npc_languages' },
] as const;

const TITLES_BY_SECTION = {
  npctrait: 'Traits',
  npcaction: 'Actions',
  npcbonusaction: 'Bonus Actions',
  npcreaction: 'Reactions',
  'npcaction-l': 'Legendary Actions',
  'npcaction-m': 'Mythic Actions',
};

/** Returns the bonus of a save or skill, or undefined if the sheet does not list it. */
function findListedBonus(sheet: Sheet, attribute: string): number | undefined {
  if (getText(sheet, `${attribute}_flag`) === '0') return undefined;
  return findNumber(sheet, attribute) ?? findNumber(sheet, `${attribute}_base`);
}

function readFeature(row: Row): Dnd5eFeature {
  // Double brackets mark Roll20's inline rolls: "[[2d6]] fire damage".
  const getField = (field: string): string => (row.get(field) ?? '').replace(/\[\[|\]\]/g, '');
  const name = getField('name');
  const description = getField('description') || getField('desc');
  const isAttack = !['', '0'].includes(getField('attack_flag'));
  if (!isAttack || ATTACK_BONUS_PATTERN.test(description)) return { name, text: description };

  const attack = {
    type: getField('attack_type') || 'Melee',
    bonus: convertToNumber(getField('attack_tohit')),
    range: getField('attack_range'),
    target: getField('attack_target'),
    damage: [
      { dice: getField('attack_damage'), type: getField('attack_damagetype') },
      { dice: getField('attack_damage2'), type: getField('attack_damagetype2') },
    ],
  };
  return { name, text: formatAttack(attack, description) };
}

function readFeatures(sheet: Sheet): Reading<Dnd5eStatblock>[] {
  return Object.entries(TITLES_BY_SECTION).flatMap(([section, title]) =>
    readSection(title, { features: listRows(sheet, section).map(readFeature) }),
  );
}

export function read2014Npc(sheet: Sheet): Dnd5eMonsterDraft {
  const challenge = getText(sheet, 'npc_challenge');
  const abilities = mapAbilities((ability) =>
    getNumberOrText(sheet, ABILITY_NAMES[ability], DEFAULT_ABILITY_SCORE),
  );
  const saves = collectSaves((ability) => findListedBonus(sheet, `npc_${ability}_save`));
  const skills = formatSkills((skill) =>
    findListedBonus(sheet, `npc_${skill.toLowerCase().replaceAll(' ', '_')}`),
  );

  return createDnd5eMonsterDraft([
    readField('Name', 'name', sheet.name || getText(sheet, 'npc_name')),
    readTypeText(getText(sheet, 'npc_type')),
    readField('AC', 'ac', getNumberOrText(sheet, 'npc_ac')),
    readField('HP', 'hp', findMaximum(sheet, 'hp') ?? getNumberOrText(sheet, 'npc_hpbase')),
    readField('Initiative', 'initMod', get2014Initiative(sheet)),
    readField('Abilities', 'abilities', abilities),
    readField('Saving throws', 'saves', saves),
    readField('Skills', 'skills', skills),
    { sourceText: challenge && `Challenge: ${challenge}`, values: readChallenge(challenge) },
    readField('XP', 'xp', convertToNumber(getText(sheet, 'npc_xp').replace(',', ''))),
    readField(
      'Legendary actions',
      'legendaryActionCount',
      findNumber(sheet, 'npc_legendary_actions'),
    ),
    ...TEXT_FIELDS.map(({ label, field, attribute }) =>
      readField<Dnd5eStatblock>(label, field, getText(sheet, attribute)),
    ),
    ...readFeatures(sheet),
  ]);
}
