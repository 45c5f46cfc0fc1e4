import { formatModifier } from '../../dice/index.ts';
import { formatArmorTier, type CharacterSheet, type Statblock } from '../../gameSystems/index.ts';
import type { CharacterSheetDraft } from '../drafts/characterSheetDraft.ts';
import type { MonsterDraft } from '../drafts/monsterDraft.ts';
import type { ImportRecord } from '../importFile/importRecord.ts';

export interface SummaryStatistic {
  label: string;
  value: string;
}

export interface RecordSummary {
  /** The class or creature type. It is empty if that was not read. */
  description: string;
  /** The main statistics that were read. */
  statistics: SummaryStatistic[];
}

function listStatistics(
  valuesByLabel: Record<string, string | number | undefined>,
): SummaryStatistic[] {
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value === undefined ? [] : { label, value: String(value) },
  );
}

function formatArmor(armorTier: number | undefined): string | undefined {
  return armorTier === undefined ? undefined : formatArmorTier(armorTier);
}

export function summarizeCharacter(character: CharacterSheet | CharacterSheetDraft): RecordSummary {
  const description = character.class ?? '';
  if (character.system === 'pirateborg') {
    const { maxHp, armorTier, luck } = character;
    return {
      description,
      statistics: listStatistics({ HP: maxHp, Armor: formatArmor(armorTier), Luck: luck }),
    };
  }
  const { maxHp, ac, initMod } = character;
  const initiative = initMod === undefined ? undefined : formatModifier(initMod);
  return { description, statistics: listStatistics({ HP: maxHp, AC: ac, Initiative: initiative }) };
}

export function summarizeMonster(monster: Statblock | MonsterDraft): RecordSummary {
  const description = monster.type ?? '';
  if (monster.system === 'pirateborg') {
    const { hp, armorTier, morale } = monster;
    return {
      description,
      statistics: listStatistics({
        HP: hp,
        Armor: formatArmor(armorTier),
        Morale: morale ?? undefined,
      }),
    };
  }
  return {
    description,
    statistics: listStatistics({ HP: monster.hp, AC: monster.ac, CR: monster.challenge }),
  };
}

export function summarizeRecord(record: ImportRecord): RecordSummary {
  return record.kind === 'character'
    ? summarizeCharacter(record.character)
    : summarizeMonster(record.monster);
}

/** Returns one line, such as "Humanoid · HP 7 · AC 15 · CR 1/4". */
export function describeRecord(record: ImportRecord): string {
  const { description, statistics } = summarizeRecord(record);
  return [description, ...statistics.map(({ label, value }) => `${label}\u00a0${value}`)]
    .filter(Boolean)
    .join(' · ');
}
