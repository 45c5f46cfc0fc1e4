export { getCannedResult } from './cannedResults.ts';
export { FAKE_SIGN_IN_CODE } from './fakeAccounts.ts';
export * from './fakeBackend.ts';
