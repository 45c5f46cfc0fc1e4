import type { DiceExpression, DiceTerm } from './diceExpression.ts';

export interface DiceRange {
  min: number;
  max: number;
}

export function getDiceRange({ terms, modifier }: DiceExpression): DiceRange {
  const range = { min: modifier, max: modifier };
  for (const { count, sideCount, keep, multiplier } of terms) {
    const lowestFaceTotal = (keep?.count ?? count) * multiplier;
    const highestFaceTotal = lowestFaceTotal * sideCount;
    range.min += Math.min(lowestFaceTotal, highestFaceTotal);
    range.max += Math.max(lowestFaceTotal, highestFaceTotal);
  }
  return range;
}

/** Returns the mean of min(X, `cap`) for a binomial X. `probability` must be in (0, 1). */
function getCappedBinomialMean(trialCount: number, probability: number, cap: number): number {
  let mean = cap;
  // Logarithms keep the probability mass from underflowing when trialCount is large.
  let logMass = trialCount * Math.log(1 - probability);
  for (let successCount = 0; successCount < cap; successCount += 1) {
    mean -= (cap - successCount) * Math.exp(logMass);
    logMass += Math.log((trialCount - successCount) / (successCount + 1));
    logMass += Math.log(probability / (1 - probability));
  }
  return mean;
}

function getKeptDiceAverage({ count, sideCount, keep }: DiceTerm): number {
  if (keep === null) return (count * (sideCount + 1)) / 2;

  // The sum of the kept dice equals the sum, over every face, of how many of them reach that face.
  let highestAverage = keep.count;
  for (let face = 2; face <= sideCount; face += 1) {
    highestAverage += getCappedBinomialMean(count, (sideCount - face + 1) / sideCount, keep.count);
  }
  return keep.kind === 'highest' ? highestAverage : keep.count * (sideCount + 1) - highestAverage;
}

/** Returns the unrounded mean. Statblocks print it rounded down. */
export function getDiceAverage({ terms, modifier }: DiceExpression): number {
  return terms.reduce((sum, term) => sum + getKeptDiceAverage(term) * term.multiplier, modifier);
}
