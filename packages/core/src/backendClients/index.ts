export * from './backendClients.ts';
export * from './unavailableClients.ts';
