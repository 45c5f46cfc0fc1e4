import { z } from 'zod';
import { UserFacingError } from '../errors/index.ts';

const BACKEND_ERRORS = {
  invalidRequest: { statusCode: 400, message: 'The server couldn’t understand that request.' },
  wrongCode: { statusCode: 400, message: 'That code is wrong or has expired.' },
  signedOut: { statusCode: 401, message: 'Sign in to use the assistant.' },
  outOfTokens: { statusCode: 402, message: 'There weren’t enough tokens for that.' },
  invalidPurchase: { statusCode: 422, message: 'The store couldn’t confirm that purchase.' },
  unreadableImage: {
    statusCode: 422,
    message: 'Nothing could be read. Photograph one sheet or statblock, flat and in good light.',
  },
  wrongSystem: {
    statusCode: 422,
    message: 'That page is for a different game system than this campaign.',
  },
  noMatchingRules: {
    statusCode: 422,
    message: 'Nothing in this game’s rules matches that. Try other words.',
  },
  noFittingEncounter: {
    statusCode: 422,
    message: 'No monsters make that difficulty for this party. Try another.',
  },
  tooManyRequests: { statusCode: 429, message: 'Too many tries. Wait a while, then try again.' },
  serverError: { statusCode: 500, message: 'Something went wrong on our server. Try again.' },
  modeUnavailable: { statusCode: 501, message: 'The server doesn’t offer this at the moment.' },
  notConfigured: {
    statusCode: 501,
    message: 'This copy of Tableside has no server for the assistant or for purchases.',
  },
  invalidAnswer: { statusCode: 502, message: 'The assistant’s answer wasn’t usable. Try again.' },
  mailFailed: {
    statusCode: 502,
    message: 'The email couldn’t be sent. Check the address and try again.',
  },
  busy: { statusCode: 503, message: 'AI busy, try again' },
  storeUnavailable: { statusCode: 503, message: 'The store isn’t available right now.' },
  unreachable: {
    statusCode: 503,
    message: 'Tableside can’t reach its server. Check your connection and try again.',
  },
};

export type BackendErrorCode = keyof typeof BACKEND_ERRORS;

export const errorResponseSchema = z.object({
  error: z.enum(Object.keys(BACKEND_ERRORS) as BackendErrorCode[]),
});

/** The backend responds with its `code`, and the app's clients throw it again. */
export class BackendError extends UserFacingError {
  override readonly name = 'BackendError';
  readonly code: BackendErrorCode;
  readonly statusCode: number;

  constructor(code: BackendErrorCode, options?: ErrorOptions) {
    super(BACKEND_ERRORS[code].message, options);
    this.code = code;
    this.statusCode = BACKEND_ERRORS[code].statusCode;
  }
}

export function hasErrorCode(error: unknown, ...codes: BackendErrorCode[]): boolean {
  return error instanceof BackendError && codes.includes(error.code);
}
