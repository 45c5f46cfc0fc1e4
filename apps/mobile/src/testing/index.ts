export * from './deviceEvents.ts';
export * from './renderApp.tsx';
export * from './testServices.tsx';
