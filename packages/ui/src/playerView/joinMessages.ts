import type { JoinFailure } from '@tableside/core/sessionClient';

export const INVALID_CODE_MESSAGE = 'Enter the six characters on the GM’s screen';

export const JOIN_FAILURE_MESSAGES: Record<JoinFailure, string> = {
  wrongCode: 'That code is not this table’s. Check the code on the GM’s screen.',
  tooManyAttempts: 'Too many wrong codes. Wait a minute, then try again.',
  tableFull: 'This table is full. Ask the GM to remove a device.',
  versionMismatch:
    'This device and the GM’s run different versions of Tableside. Update both, or open the GM’s address in a browser.',
  notPaired: 'This device is no longer at the table. To join again, scan or type the GM’s code.',
  unreachable:
    'Can’t reach the GM’s device. Check the address, and that you are both on the same network.',
};
