export * from './PersonalDevice.tsx';
export { HandoutRow } from './ReceivedHandouts.tsx';
