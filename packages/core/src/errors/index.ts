/** An expected failure. Screens show its `message` to the user, and it is not reported. */
export class UserFacingError extends Error {
  override readonly name: string = 'UserFacingError';
}

/** An unexpected failure of a native module. Screens show its `message` and report its `cause`. */
export class NativeModuleError extends UserFacingError {
  override readonly name = 'NativeModuleError';
}

export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}
