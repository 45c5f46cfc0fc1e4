/** An expected failure. Screens show its `message` to the user, and it is not reported. */
export class UserFacingError extends Error {
  override readonly name: string = 'UserFacingError';
}
