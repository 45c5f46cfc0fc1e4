import { getUserMessage, UserFacingError } from '@tableside/core/errors';
import { useServices } from '../../hooks/index.ts';

/** The returned function reports `error` unless it is an expected failure, such as an outage. */
export function useUnexpectedErrorReporter(): (error: unknown) => void {
  const { errorReporter } = useServices();
  return (error) => {
    if (!(error instanceof UserFacingError)) errorReporter.report(error);
  };
}

export function getFailureMessage(error: Error): string {
  return getUserMessage(error, 'Something went wrong. Try again.');
}
