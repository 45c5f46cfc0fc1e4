export * from './formatText.ts';
export * from './formatTime.ts';
