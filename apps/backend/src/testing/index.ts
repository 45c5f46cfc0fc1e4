export * from './httpServer.ts';
export * from './modelServer.ts';
export * from './testBackend.ts';
