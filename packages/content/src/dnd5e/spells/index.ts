import { FIELD_CORRECTIONS } from './fieldCorrections.ts';
import { RESTATED_SPELLS } from './restatedSpells.ts';
import { readSrdSpells, type Spell } from './srdSpells.ts';
import { TEXT_CORRECTIONS } from './textCorrections.ts';

function correctMarkup({ name, markup }: Spell): string {
  return (TEXT_CORRECTIONS[name] ?? []).reduce((text, [pattern, replacement]) => {
    const correctedText = text.replace(pattern, replacement);
    if (correctedText === text) {
      throw new RangeError(`Correction "${String(pattern)}" matches no text of ${name}`);
    }
    return correctedText;
  }, markup);
}

export const DND5E_SPELLS: readonly Spell[] = readSrdSpells().map((spell) => ({
  ...spell,
  markup: correctMarkup(spell),
  ...FIELD_CORRECTIONS[spell.name],
  ...RESTATED_SPELLS[spell.name],
}));
