import { RETRY_DELAY_MS } from '@tableside/core/sessionClient';
import { probeHost } from './probingSocketClient.ts';

export async function waitUntilReachable(): Promise<void> {
  do {
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  } while (!(await probeHost()));
}

/** A browser remembers that a module has failed to load, so only a reload requests it again. */
export async function reloadWhenReachable(): Promise<void> {
  await waitUntilReachable();
  location.reload();
}
