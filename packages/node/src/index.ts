export * from './fileStore.ts';
export * from './networkInterfaces.ts';
export * from './random.ts';
export * from './secureStore.ts';
export * from './sqlite.ts';
export * from './tcpServer.ts';
