export * from './settings.ts';
export * from './tables.ts';
export * from './workspace.ts';
