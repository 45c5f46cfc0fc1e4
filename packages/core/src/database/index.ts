export * from './batches.ts';
export * from './database.ts';
export * from './migrate.ts';
export * from './openUserDatabase.ts';
