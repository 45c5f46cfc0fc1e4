export * from './entitlementMonitor.ts';
export * from './tables.ts';
export * from './trial.ts';
