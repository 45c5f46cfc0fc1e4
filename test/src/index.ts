export * from './manualClock.ts';
