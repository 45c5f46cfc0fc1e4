import type { PirateBorgStatblock } from '../../../gameSystems/index.ts';
import {
  createPirateBorgSheetDraft,
  type CharacterSheetDraft,
} from '../../drafts/characterSheetDraft.ts';
import { readField, type Reading } from '../../drafts/draft.ts';
import { createPirateBorgMonsterDraft, type MonsterDraft } from '../../drafts/monsterDraft.ts';
import {
  readRule,
  splitRules,
} from '../../statblockText/gameSystems/pirateBorg/parsePirateBorgText.ts';
import type { ImportRecord } from '../importRecord.ts';
import {
  findMaximum,
  findNumber,
  getNumberOrText,
  getText,
  hasAnyAttribute,
  type Sheet,
} from './sheet.ts';

const ABILITIES = ['strength', 'agility', 'presence', 'toughness', 'spirit'];
const ARMOR_DICE_BY_TIER = ['0', 'd2', 'd4', 'd6'];
const SHEET_DEFAULTS = { luck: 2, luckDie: 2, hp: 1, firstAttackDamage: 'd4' };

function getArmorTier(sheet: Sheet, attribute: string): number | string {
  const armorDie = getText(sheet, attribute) || '0';
  return ARMOR_DICE_BY_TIER.includes(armorDie) ? ARMOR_DICE_BY_TIER.indexOf(armorDie) : armorDie;
}

/** Many GMs fill in only the current HP of an NPC or ship. */
function getMonsterHp(sheet: Sheet, attribute: string): number {
  return findMaximum(sheet, attribute) ?? findNumber(sheet, attribute) ?? SHEET_DEFAULTS.hp;
}

/** Reads the "Special" box as rules. Text before its first named rule becomes the rule "Special". */
function readSpecialRules(sheet: Sheet, attribute: string): Reading<PirateBorgStatblock>[] {
  const { introduction, rules } = splitRules(getText(sheet, attribute).split(/[\r\n]+/));
  const unnamedRules = introduction === '' ? [] : [{ name: 'Special', text: introduction }];
  return [...unnamedRules, ...rules].map(readRule);
}

function readCharacter(sheet: Sheet): CharacterSheetDraft {
  return createPirateBorgSheetDraft({
    name: sheet.name || getText(sheet, 'character_name'),
    class: getText(sheet, 'class'),
    maxHp: findMaximum(sheet, 'hp'),
    luck: getNumberOrText(sheet, 'luck', SHEET_DEFAULTS.luck),
    luckDie: getNumberOrText(sheet, 'luck_dr', SHEET_DEFAULTS.luckDie),
    armorTier: getArmorTier(sheet, 'armortier'),
    gear: undefined,
    abilities: Object.fromEntries(
      ABILITIES.map((ability) => [ability, getNumberOrText(sheet, ability, 0)]),
    ),
  });
}

function readAttack(
  sheet: Sheet,
  attribute: string,
  defaultDamage: string,
): Reading<PirateBorgStatblock>[] {
  const name = getText(sheet, `${attribute}_desc`);
  const damage = getText(sheet, attribute);
  if (name === '' && damage === '') return [];
  const action = { name: name || 'Attack', damage: damage || defaultDamage };
  return [{ sourceText: `${action.name} ${action.damage}`.trim(), values: { actions: [action] } }];
}

function readNpc(sheet: Sheet): MonsterDraft {
  const morale = getNumberOrText(sheet, 'npc_morale');
  return createPirateBorgMonsterDraft([
    readField('Name', 'name', getText(sheet, 'npc_name') || sheet.name),
    readField('Description', 'description', getText(sheet, 'npc_desc')),
    readField('HP', 'hp', getMonsterHp(sheet, 'npc_hp')),
    readField('Morale', 'morale', /^[-–—]?$/.test(String(morale)) ? null : morale),
    readField('Armor', 'armorTier', getArmorTier(sheet, 'npc_armor')),
    readField('Armor', 'armorLabel', getText(sheet, 'npc_armor_desc')),
    ...readAttack(sheet, 'npc_attack1', SHEET_DEFAULTS.firstAttackDamage),
    ...readAttack(sheet, 'npc_attack2', ''),
    ...readSpecialRules(sheet, 'npc_special'),
  ]);
}

/** The sheet stores "0" for no weapon, and its d8 option with a stray quotation mark. */
function findShipDie(sheet: Sheet, attribute: string): string | undefined {
  return /^\d?d\d+/.exec(getText(sheet, attribute))?.[0];
}

function readBattery(sheet: Sheet, dieAttribute: string, countAttribute: string): object | null {
  const damage = findShipDie(sheet, dieAttribute);
  return damage ? { count: findNumber(sheet, countAttribute) || 1, damage } : null;
}

function readShip(sheet: Sheet): MonsterDraft {
  const ram = findShipDie(sheet, 'ship_ram');
  const draft = createPirateBorgMonsterDraft([
    readField('Name', 'name', getText(sheet, 'vessel_name') || sheet.name),
    readField('Type', 'type', 'Ship'),
    readField('Class', 'description', getText(sheet, 'vessel_class')),
    readField('HP', 'hp', getMonsterHp(sheet, 'ship_hp')),
    readField('Hull', 'armorTier', getArmorTier(sheet, 'ship_hull')),
    readField('Attacks', 'actions', []),
    readField('Ship', 'ship', {
      agility: getNumberOrText(sheet, 'ship_agility', 0),
      speed: getNumberOrText(sheet, 'vessel_speed', 0),
      crewSkill: getNumberOrText(sheet, 'crew_skill', 0),
      broadsides: readBattery(sheet, 'ship_broadsides', 'ship_broadsides_count'),
      smallArms: readBattery(sheet, 'ship_small_arms', 'small_arms_count'),
      ram: ram ?? 'd2',
      minCrew: getNumberOrText(sheet, 'vessel_crew_min', 0),
      maxCrew: getNumberOrText(sheet, 'vessel_crew_max', 0),
      cargo: getNumberOrText(sheet, 'vessel_cargo_max', 0),
    }),
    ...readSpecialRules(sheet, 'ship_special'),
  ]);
  // A statblock requires a ram die, which the sheet can leave unset.
  if (ram === undefined) draft.unreadText.push('Ram: none on the sheet, entered as d2');
  return draft;
}

/** The attributes that only one tab of the sheet has. */
const ATTRIBUTES_BY_TAB = new Map([
  ['npc', ['npc_morale', 'npc_armor', 'npc_attack1', 'npc_attack1_desc', 'npc_special']],
  ['ship', ['vessel_name', 'ship_hull', 'ship_broadsides']],
  ['pc', ['armortier', 'luck_dr', 'presence', 'toughness', 'spirit']],
]);

function findFilledTab(sheet: Sheet): string | undefined {
  return [...ATTRIBUTES_BY_TAB].find(([, attributes]) => hasAnyAttribute(sheet, attributes))?.[0];
}

/** Reads the open tab of the sheet. Returns null if `sheet` is not the Pirate Borg sheet. */
export function readPirateBorgSheet(sheet: Sheet): ImportRecord | null {
  const openTab = getText(sheet, 'sheettab');
  const tab = ATTRIBUTES_BY_TAB.has(openTab) ? openTab : findFilledTab(sheet);
  if (tab === undefined) return null;
  if (tab === 'pc') return { kind: 'character', character: readCharacter(sheet) };
  return { kind: 'monster', monster: tab === 'ship' ? readShip(sheet) : readNpc(sheet) };
}
