/** An expected failure. Screens show its `message` to the user, and it is not reported. */
export class UserFacingError extends Error {
  override readonly name: string = 'UserFacingError';
}

export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}
