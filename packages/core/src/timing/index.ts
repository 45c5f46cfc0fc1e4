export * from './rateLimiter.ts';
export * from './timers.ts';
