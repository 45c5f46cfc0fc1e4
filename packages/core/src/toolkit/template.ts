import { rollDice } from '../dice/index.ts';
import type { RollDie } from '../random/index.ts';

/** Replaces each "{a|b|c}" in `template` with one of its options, and each "{2d6}" with a total. */
export function expandTemplate(template: string, rollDie: RollDie): string {
  return template.replace(/\{([^{}]+)\}/g, (_match, body: string) => {
    if (!body.includes('|')) return String(rollDice(body, rollDie).total);
    const options = body.split('|');
    return options[rollDie(options.length) - 1] ?? '';
  });
}
