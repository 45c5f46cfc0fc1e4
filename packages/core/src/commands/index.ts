export * from './changeBus.ts';
export * from './command.ts';
export * from './commandRunner.ts';
