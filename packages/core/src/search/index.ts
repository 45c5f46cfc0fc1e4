export * from './excerpt.ts';
export * from './foldText.ts';
export * from './globalSearch.ts';
export * from './searchIndex.ts';
