export * from './backendClients.ts';
