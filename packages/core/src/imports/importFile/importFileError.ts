import { UserFacingError } from '../../errors/index.ts';

export class ImportFileError extends UserFacingError {
  override readonly name: string = 'ImportFileError';
  /** What is wrong with the file, in the user's words. */
  readonly reason: string;

  constructor(reason: string) {
    super('Not a recognised import file');
    this.reason = reason;
  }
}
