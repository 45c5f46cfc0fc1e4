export * from './entry.ts';
export * from './generatedRecords.ts';
export * from './generator.ts';
export * from './packQueries.ts';
export * from './packTables.ts';
export * from './rollTable.ts';
export * from './tables.ts';
export * from './template.ts';
