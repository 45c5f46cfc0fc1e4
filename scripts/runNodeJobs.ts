import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

// Each job can take 2 GB of memory.
const MAX_WORKER_COUNT = 4;

/** Runs `scriptPath` once for each of `argumentLists`, and sets the exit code if any run fails. */
export async function runNodeJobs(
  scriptPath: string,
  argumentLists: readonly string[][],
): Promise<void> {
  // The workers share one iterator, so each job is taken once.
  const pendingJobs = argumentLists.values();

  async function runPendingJobs(): Promise<void> {
    for (const args of pendingJobs) {
      const child = spawn(process.execPath, [scriptPath, ...args], { stdio: 'inherit' });
      const [exitCode] = (await once(child, 'exit')) as [number | null];
      console.log(`${exitCode === 0 ? 'ok' : 'FAILED'}: ${args.join(' ')}`);
      if (exitCode !== 0) process.exitCode = 1;
    }
  }

  const workerCount = Math.min(MAX_WORKER_COUNT, availableParallelism());
  await Promise.all(Array.from({ length: workerCount }, runPendingJobs));
}
