import { formatDiceExpression, type DiceTerm } from './diceExpression.ts';

export type PoolMode = 'sum' | 'advantage' | 'disadvantage' | 'keepHighest' | 'keepLowest';

/** The settings with which the dice overlay rolls a tapped die. */
export interface DicePool {
  count: number;
  modifier: number;
  mode: PoolMode;
}

export const DEFAULT_DICE_POOL: DicePool = { count: 1, modifier: 0, mode: 'sum' };

function getPoolDice({ count, mode }: DicePool): Pick<DiceTerm, 'count' | 'keep'> {
  switch (mode) {
    case 'sum':
      return { count, keep: null };
    case 'advantage':
      return { count: count + 1, keep: { kind: 'highest', count } };
    case 'disadvantage':
      return { count: count + 1, keep: { kind: 'lowest', count } };
    case 'keepHighest':
      return { count: Math.max(2, count), keep: { kind: 'highest', count: 1 } };
    case 'keepLowest':
      return { count: Math.max(2, count), keep: { kind: 'lowest', count: 1 } };
  }
}

/** Advantage and disadvantage add one die and drop one. The keep modes keep a single die. */
export function formatDicePool(pool: DicePool, sideCount: number): string {
  const term = { ...getPoolDice(pool), sideCount, multiplier: 1 };
  return formatDiceExpression({ terms: [term], modifier: pool.modifier });
}
