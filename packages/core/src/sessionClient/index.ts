export * from './fileOutboxStorage.ts';
export { REQUEST_RETRY_DELAY_MS } from './outbox.ts';
export * from './outboxEntry.ts';
export * from './sessionClient.ts';
export * from './sessionState.ts';
