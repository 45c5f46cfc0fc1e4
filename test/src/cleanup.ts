type Cleanup = () => Promise<void> | void;

const cleanups: Cleanup[] = [];

/** Registers `cleanup` to run after the current test. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

/** Runs the registered functions in reverse order. Each test runner calls it after every test. */
export async function runCleanups(): Promise<void> {
  const cleanup = cleanups.pop();
  if (!cleanup) return;
  try {
    await cleanup();
  } finally {
    await runCleanups();
  }
}
