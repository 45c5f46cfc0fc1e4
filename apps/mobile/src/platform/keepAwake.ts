import type { ErrorReporter, KeepAwake } from '@tableside/core/services';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function createKeepAwake(errorReporter: ErrorReporter): KeepAwake {
  let acquisitionCount = 0;

  return {
    acquire() {
      acquisitionCount += 1;
      // The library keeps the screen on while any tag is active.
      const tag = `tableside-${acquisitionCount}`;
      activateKeepAwakeAsync(tag).catch(errorReporter.report);
      return () => {
        deactivateKeepAwake(tag).catch(errorReporter.report);
      };
    },
  };
}
