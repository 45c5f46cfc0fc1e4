export * from './devices.ts';
export * from './tables.ts';
export * from './tableSession.ts';
