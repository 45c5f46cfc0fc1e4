export * from './commands.ts';
export * from './lootItem.ts';
export * from './lootValue.ts';
export * from './money.ts';
export * from './queries.ts';
export * from './splitCoins.ts';
export * from './tables.ts';
