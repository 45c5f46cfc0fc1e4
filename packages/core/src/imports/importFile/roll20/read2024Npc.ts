import { getChallengeValue, type Dnd5eStatblock } from '../../../gameSystems/index.ts';
import { readField, type Reading } from '../../drafts/draft.ts';
import { createDnd5eMonsterDraft, type Dnd5eMonsterDraft } from '../../drafts/monsterDraft.ts';
import { readTypeText } from '../../statblockText/gameSystems/dnd5e/readTitle.ts';
import { readChallenge } from '../../statblockText/gameSystems/dnd5e/statisticValues.ts';
import {
  ABILITY_NAMES,
  collectSaves,
  formatSkills,
  getProficiencyBonus,
  PASSIVE_SCORE_BASE,
} from '../dnd5eRules.ts';
import { read2024Features } from './read2024Features.ts';
import { findMaximum, findNumber, type Sheet } from './sheet.ts';
import {
  findProficientBonus,
  findTotal,
  getModifier,
  listIntegrants,
  listMaxHpIntegrants,
  type Integrant,
  type Store,
} from './store.ts';

const DEFENSE_FIELDS = [
  { defense: 'Vulnerability', field: 'vulnerabilities' },
  { defense: 'Resistance', field: 'resistances' },
  { defense: 'Immunity', field: 'immunities' },
  { defense: 'Condition Immunity', field: 'conditionImmunities' },
] as const;

function formatDistance(label: string, { valueFormula }: Integrant): string {
  return `${label} ${valueFormula?.flatValue ?? 0} ft.`.trim();
}

function readSpeed(store: Store): string {
  return listIntegrants(store, 'Speed')
    .map((speed) =>
      formatDistance(/burrow|climb|fly|swim/.exec(speed.name.toLowerCase())?.[0] ?? '', speed),
    )
    .join(', ');
}

function readSenses(store: Store, proficiencyBonus: number): string {
  const perception =
    findProficientBonus(store, 'Perception', proficiencyBonus) ?? getModifier(store, 'Perception');
  return [
    ...listIntegrants(store, 'Sense').map((sense) => formatDistance(sense.name, sense)),
    `Passive Perception ${PASSIVE_SCORE_BASE + perception}`,
  ].join(', ');
}

function readDefenses(store: Store): Reading<Dnd5eStatblock>[] {
  return DEFENSE_FIELDS.map(({ defense, field }) => {
    const names = listIntegrants(store, 'Defense')
      .filter((entry) => (entry.condition ? 'Condition Immunity' : entry.defense) === defense)
      .map((entry) => entry.condition || entry.damage || entry.name);
    return readField(defense, field, names.join(', '));
  });
}

export function read2024Npc(sheet: Sheet, store: Store): Dnd5eMonsterDraft {
  const { npc } = store;
  const { size = '', creatureType = '', alignment = '' } = store.about?.characteristics ?? {};
  const challenge = npc?.challengeRating ?? '';
  const proficiencyBonus = getProficiencyBonus(getChallengeValue(challenge) || 0);
  const findBonus = (name: string): number | undefined =>
    findProficientBonus(store, name, proficiencyBonus);
  const languages = listIntegrants(store, 'Language')
    .map(({ name }) => name)
    .join(', ');

  return createDnd5eMonsterDraft([
    readField('Name', 'name', sheet.name),
    readTypeText([`${size} ${creatureType}`.trim(), alignment].filter(Boolean).join(', ')),
    readField(
      'AC',
      'ac',
      findNumber(sheet, 'ac') ?? findTotal(listIntegrants(store, 'Armor Class')),
    ),
    readField('Armor', 'acNote', npc?.acNotes),
    readField('HP', 'hp', findMaximum(sheet, 'hp') ?? findTotal(listMaxHpIntegrants(store))),
    readField('Hit dice', 'hitDice', npc?.rollHP),
    readField(
      'Initiative',
      'initMod',
      npc?.initiativeModOverride ?? getModifier(store, 'Dexterity'),
    ),
    readField('Speed', 'speed', readSpeed(store)),
    readField('Abilities', 'abilities', store.scores),
    readField(
      'Saving throws',
      'saves',
      collectSaves((ability) => findBonus(ABILITY_NAMES[ability])),
    ),
    readField('Skills', 'skills', formatSkills(findBonus)),
    readField('Senses', 'senses', readSenses(store, proficiencyBonus)),
    { sourceText: languages, values: { languages } },
    { sourceText: challenge && `Challenge: ${challenge}`, values: readChallenge(challenge) },
    readField('Legendary actions', 'legendaryActionCount', npc?.legendaryActionCount),
    ...readDefenses(store),
    ...read2024Features(store, proficiencyBonus),
  ]);
}
