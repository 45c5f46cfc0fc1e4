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

function formatEntry(label: string, value: string) {
  return value && `${label} ${value}`;
}

function formatFeatures(heading: string, features: Dnd5eFeature[]) {
  return features.length === 0
    ? []
    : [heading, ...features.map(({ name, text }) => `${name}. ${text}`)];
}

function formatStatblock(statblock: Dnd5eStatblock) {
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
    formatEntry('Saving Throws', saves.join(', ')),
    formatEntry('Skills', statblock.skills),
    formatEntry('Damage Vulnerabilities', statblock.vulnerabilities),
    formatEntry('Damage Resistances', statblock.resistances),
    formatEntry('Damage Immunities', statblock.immunities),
    formatEntry('Condition Immunities', statblock.conditionImmunities),
    `Senses ${statblock.senses}`,
    `Languages ${statblock.languages || '—'}`,
    `Challenge ${statblock.challenge} (${statblock.xp.toLocaleString('en-US')} XP)`,
    ...formatFeatures('', [...statblock.spellcasting, ...statblock.traits]),
    ...formatFeatures('Actions', statblock.actions),
    ...formatFeatures('Reactions', statblock.reactions),
    ...formatFeatures(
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
  'every monster formatted in %i columns parses back to its statblock',
  (columnCount) => {
    for (const statblock of DND5E_STATBLOCKS) {
      const draft = parseStatblockText(wrapLines(formatStatblock(statblock), columnCount));

      expect
        .soft(flattenParagraphs({ ...EMPTY_DND5E_STATBLOCK, ...draft }), statblock.name)
        .toMatchObject(flattenParagraphs({ ...statblock, unreadText: [] }));
    }
  },
);
