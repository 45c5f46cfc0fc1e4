export * from './cleanup.ts';
export * from './faultProxy.ts';
export * from './fixtures.ts';
export * from './importSamples/index.ts';
export * from './manualClock.ts';
export * from './playerMessages.ts';
export * from './testClient.ts';
export * from './testCore.ts';
