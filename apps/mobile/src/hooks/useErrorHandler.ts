import { TrialLockedError } from '@tableside/core/commands';
import { NativeModuleError, UserFacingError } from '@tableside/core/errors';
import { useToast } from '@tableside/ui/layout';
import { useCallback } from 'react';
import { useServices } from './contexts.ts';
import { useUnlockPromptStore } from './unlockPrompt.tsx';

const SAVE_FAILED_MESSAGE =
  'That could not be saved. Check the free space on this device, then try again.';

/** The returned function tells the user why an action failed. */
export function useErrorHandler(): (error: unknown) => void {
  const { errorReporter } = useServices();
  const unlockPromptStore = useUnlockPromptStore();
  const showToast = useToast();

  return useCallback(
    (error) => {
      if (error instanceof TrialLockedError) return unlockPromptStore.setState({ isOpen: true });
      if (error instanceof NativeModuleError) errorReporter.report(error.cause);
      if (error instanceof UserFacingError)
        return showToast({ message: error.message, isError: true });
      errorReporter.report(error);
      showToast({ message: SAVE_FAILED_MESSAGE, isError: true });
    },
    [errorReporter, unlockPromptStore, showToast],
  );
}
