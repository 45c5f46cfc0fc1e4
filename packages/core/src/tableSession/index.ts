export * from './devices.ts';
export * from './reattachment.ts';
export * from './tables.ts';
export * from './tableSession.ts';
