export * from './fileStore.ts';
export * from './random.ts';
export * from './sqlite.ts';
export * from './tcpServer.ts';
