export * from './random.ts';
export * from './seededRandom.ts';
