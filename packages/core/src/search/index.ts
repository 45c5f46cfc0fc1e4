export * from './searchIndex.ts';
