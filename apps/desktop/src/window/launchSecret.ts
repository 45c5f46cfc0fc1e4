import { SECRET_PARAMETER } from '../control/protocol.ts';

const STORAGE_KEY = 'launchSecret';

function readSecretFromUrl(): string | null {
  return new URLSearchParams(location.hash.slice(1)).get(SECRET_PARAMETER);
}

/**
 * Moves the secret from the address bar to localStorage, where it survives a reload. A cookie
 * would also be sent to every other port on this computer.
 */
export function loadLaunchSecret(): string {
  const secret = readSecretFromUrl();
  if (secret) {
    localStorage.setItem(STORAGE_KEY, secret);
    history.replaceState(null, '', location.pathname);
  }
  return localStorage.getItem(STORAGE_KEY) ?? '';
}

/** A later launch URL differs only in its fragment, so opening it here does not load the page. */
export function reloadOnNewLaunchUrl(): void {
  window.addEventListener('hashchange', () => {
    if (readSecretFromUrl()) location.reload();
  });
}
