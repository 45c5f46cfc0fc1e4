export * from './aiRequests.ts';
export * from './aiResults.ts';
export * from './authSchemas.ts';
export * from './backendError.ts';
export * from './endpoints.ts';
export * from './products.ts';
