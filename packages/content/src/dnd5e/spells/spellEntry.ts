import type { EntryIcon } from '@tableside/core/toolkit';
import { convertMarkupToHtml } from '../../toolkit/markup.ts';
import type { EntrySource } from '../../toolkit/sources.ts';
import type { Spell } from './srdSpells.ts';

const SCHOOL_ICONS: Readonly<Record<string, EntryIcon>> = {
  Abjuration: 'shield',
  Conjuration: 'sparkles',
  Divination: 'eye',
  Enchantment: 'brain',
  Evocation: 'flame',
  Illusion: 'masks',
  Necromancy: 'skull',
  Transmutation: 'flask',
};

function formatLevel(level: number): string {
  return ['Cantrip', '1st', '2nd', '3rd'][level] ?? `${level}th`;
}

function formatSpellType({ level, school }: Spell): string {
  return level === 0 ? `${school} cantrip` : `${formatLevel(level)}-level ${school.toLowerCase()}`;
}

function listCastingTags({ castingTime, isRitual, requiresConcentration }: Spell): string[] {
  return [
    castingTime.includes('bonus action') && 'Bonus action',
    castingTime.includes('reaction') && 'Reaction',
    requiresConcentration && 'Concentration',
    isRitual && 'Ritual',
  ].filter((tag) => tag !== false);
}

function formatSpellMarkup(spell: Spell): string {
  const { components, material, duration, higherLevels } = spell;
  return `
    _${formatSpellType(spell)}${spell.isRitual ? ' (ritual)' : ''}_
    **Casting time:** ${spell.castingTime}
    **Range:** ${spell.range}
    **Components:** ${components.join(', ')}${material && ` (${material})`}
    **Duration:** ${spell.requiresConcentration ? `Concentration, ${duration.toLowerCase()}` : duration}
    ${spell.markup}
    ${higherLevels && `**At higher levels.** ${higherLevels}`}
    **Classes:** ${spell.classes.join(', ')}`;
}

export function createSpellEntry(spell: Spell): EntrySource {
  const castingTags = listCastingTags(spell);
  return {
    kind: 'spell',
    name: spell.name,
    summary: [formatSpellType(spell), ...castingTags].join(' · '),
    icon: SCHOOL_ICONS[spell.school] ?? 'wand',
    facets: {
      Level: [formatLevel(spell.level)],
      Class: spell.classes,
      School: [spell.school],
      Casting: castingTags,
    },
    keywords: '',
    content: convertMarkupToHtml(formatSpellMarkup(spell)),
  };
}
