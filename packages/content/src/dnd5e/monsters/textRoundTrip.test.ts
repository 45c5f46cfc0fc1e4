import { formatModifier } from '@tableside/core/dice';
import {
  DND5E_ABILITIES,
  EMPTY_DND5E_STATBLOCK,
  getAbilityModifier,
  type Dnd5eFeature,
  type Dnd5eStatblock,
} from '@tableside/core/gameSystems';
import { parseStatblockText } from '@tableside/core/imports';
import { expect, test } from 'vitest';
import { DND5E_STATBLOCKS } from './index.ts';

function printEntry(label: string, value: string) {
  return value && `${label} ${value}`;
}

function printFeatures(heading: string, features: Dnd5eFeature[]) {
  return features.length === 0
    ? []
    : [heading, ...features.map(({ name, text }) => `${name}. ${text}`)];
}

function printStatblock(statblock: Dnd5eStatblock) {
  const { subtype, acNote } = statblock;
  const scores = DND5E_ABILITIES.map((ability) => statblock.abilities[ability]);
  const saves = Object.entries(statblock.saves).map(
    ([ability, save]) => `${ability} ${formatModifier(save)}`,
  );
  return [
    statblock.name,
    `${statblock.size} ${statblock.type.toLowerCase()}${subtype && ` (${subtype})`}, ${statblock.alignment}`,
    `Armor Class ${statblock.ac}${acNote && ` (${acNote})`}`,
    `Hit Points ${statblock.hp} (${statblock.hitDice})`,
    `Speed ${statblock.speed}`,
    'STR DEX CON INT WIS CHA',
    scores.map((score) => `${score} (${formatModifier(getAbilityModifier(score))})`).join(' '),
    printEntry('Saving Throws', saves.join(', ')),
    printEntry('Skills', statblock.skills),
    printEntry('Damage Vulnerabilities', statblock.vulnerabilities),
    printEntry('Damage Resistances', statblock.resistances),
    printEntry('Damage Immunities', statblock.immunities),
    printEntry('Condition Immunities', statblock.conditionImmunities),
    `Senses ${statblock.senses}`,
    `Languages ${statblock.languages || '—'}`,
    `Challenge ${statblock.challenge} (${statblock.xp.toLocaleString('en-US')} XP)`,
    ...printFeatures('', [...statblock.spellcasting, ...statblock.traits]),
    ...printFeatures('Actions', statblock.actions),
    ...printFeatures('Reactions', statblock.reactions),
    ...printFeatures(
      `Legendary Actions\nIt can take ${statblock.legendaryActionCount} legendary actions.`,
      statblock.legendaryActions,
    ),
  ].join('\n');
}

function wrapLines(text: string, columnCount: number) {
  return text.replace(new RegExp(`(.{1,${columnCount}})(?: |$)`, 'gm'), '$1\n');
}

/** Paragraph breaks cannot be told from hard wraps, so they are compared as spaces. */
function flattenParagraphs(value: object) {
  return JSON.parse(JSON.stringify(value).replaceAll('\\n', ' '));
}

test.each([5000, 72, 55, 40])(
  'every monster printed in %i columns parses back to its statblock',
  (columnCount) => {
    for (const statblock of DND5E_STATBLOCKS) {
      const draft = parseStatblockText(wrapLines(printStatblock(statblock), columnCount));

      expect
        .soft(flattenParagraphs({ ...EMPTY_DND5E_STATBLOCK, ...draft }), statblock.name)
        .toMatchObject(flattenParagraphs({ ...statblock, unreadText: [] }));
    }
  },
);
