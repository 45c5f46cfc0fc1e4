import { RETRY_DELAY_MS } from '@tableside/core/sessionClient';
import { probeHost } from './probingSocketClient.ts';

/** A browser remembers that a module has failed to load, so only a reload requests it again. */
export async function reloadWhenReachable(): Promise<void> {
  do {
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  } while (!(await probeHost()));
  location.reload();
}
