export * from './pairReceiver.ts';
export * from './receiverProtocol.ts';
