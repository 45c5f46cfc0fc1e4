export * from './sessionClient.ts';
export * from './sessionState.ts';
