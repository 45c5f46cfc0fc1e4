export * from './batches.ts';
export * from './database.ts';
export * from './databaseFiles.ts';
export * from './migrate.ts';
export * from './openUserDatabase.ts';
export * from './schemaInfo.ts';
