export * from './exchanges.ts';
export * from './requests.ts';
export * from './tables.ts';
