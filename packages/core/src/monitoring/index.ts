export * from './sentryOptions.ts';
