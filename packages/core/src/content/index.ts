export * from './monsters.ts';
export * from './packTables.ts';
