export interface KeepRule {
  kind: 'highest' | 'lowest';
  count: number;
}

/** A group of identical dice, such as "4d6kh3". */
export interface DiceTerm {
  count: number;
  sideCount: number;
  /** Null keeps every die. */
  keep: KeepRule | null;
  /** Multiplies the sum of the kept dice. It is negative for a subtracted term. */
  multiplier: number;
}

/** The sum of `terms` and `modifier`. */
export interface DiceExpression {
  terms: DiceTerm[];
  modifier: number;
}

/** Returns "+3" or "−1". */
export function formatModifier(modifier: number): string {
  return `${modifier < 0 ? '−' : '+'}${Math.abs(modifier)}`;
}

function formatUnsignedTerm({ count, sideCount, keep, multiplier }: DiceTerm): string {
  let text = `${count}d${sideCount}`;
  if (keep !== null) text += `${keep.kind === 'highest' ? 'kh' : 'kl'}${keep.count}`;
  if (Math.abs(multiplier) !== 1) text += ` × ${Math.abs(multiplier)}`;
  return text;
}

/** Returns the canonical notation, such as "2d6 + 3", which `parseDiceExpression` reads back. */
export function formatDiceExpression({ terms, modifier }: DiceExpression): string {
  const addends = terms.map((term) => ({
    isNegative: term.multiplier < 0,
    text: formatUnsignedTerm(term),
  }));
  if (modifier !== 0 || terms.length === 0) {
    addends.push({ isNegative: modifier < 0, text: String(Math.abs(modifier)) });
  }
  return addends
    .map(({ isNegative, text }, index) => {
      if (index === 0) return isNegative ? `−${text}` : text;
      return `${isNegative ? '−' : '+'} ${text}`;
    })
    .join(' ');
}

/** Returns the expression of a critical hit: every die twice, and the modifier once. */
export function doubleDice({ terms, modifier }: DiceExpression): DiceExpression {
  return {
    // A keep rule applies to each of the two rolls, so such a term is repeated instead of merged.
    terms: terms.flatMap((term) => (term.keep ? [term, term] : { ...term, count: term.count * 2 })),
    modifier,
  };
}
