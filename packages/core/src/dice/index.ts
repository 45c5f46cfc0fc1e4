export * from './diceExpression.ts';
export * from './parseDiceExpression.ts';
export * from './rollDice.ts';
export * from './splitRollableText.ts';
export * from './statistics.ts';
