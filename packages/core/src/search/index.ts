export * from './excerpt.ts';
export * from './globalSearch.ts';
export * from './searchIndex.ts';
