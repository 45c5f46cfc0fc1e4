import type { Command } from '@tableside/core/commands';
import { useCallback } from 'react';
import { useAppCore } from './contexts.ts';
import { useErrorHandler } from './useErrorHandler.ts';

export type DispatchCommand<Input, Result> = (
  input: Input,
  onSuccess?: (result: Result) => void,
) => void;

/** The returned function runs `command` and shows the user any failure. */
export function useCommand<Input, Result>(
  command: Command<Input, Result>,
): DispatchCommand<Input, Result> {
  const { runCommand } = useAppCore();
  const handleError = useErrorHandler();

  return useCallback(
    (input, onSuccess) => {
      runCommand(command, input).then(onSuccess, handleError);
    },
    [runCommand, command, handleError],
  );
}
