import { BackendError } from '@tableside/core/backendApi';

export type RunLimited = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** The returned function refuses a task as "busy" while `maxTaskCount` others are running. */
export function createConcurrencyLimit(maxTaskCount: number): RunLimited {
  let taskCount = 0;

  return async (task) => {
    if (taskCount >= maxTaskCount) throw new BackendError('busy');
    taskCount += 1;
    try {
      return await task();
    } finally {
      taskCount -= 1;
    }
  };
}
