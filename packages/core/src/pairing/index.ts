export * from './deviceProfile.ts';
export * from './hostAddress.ts';
export * from './invitation.ts';
export * from './networkAddresses.ts';
export * from './sessionCode.ts';
