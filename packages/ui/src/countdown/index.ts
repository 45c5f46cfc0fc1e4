export * from './countdown.ts';
export * from './CountdownText.tsx';
