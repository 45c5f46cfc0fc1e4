export type Page =
  | { type: 'dndBeyondCharacter'; characterId: string }
  | { type: 'dndBeyondMonster' | 'roll20Game' | 'signIn' | 'other' };

const DND_BEYOND_HOSTS = ['www.dndbeyond.com', 'dndbeyond.com'];
const ROLL20_HOST = 'app.roll20.net';
const CHARACTER_PATH_PATTERN = /^(?:\/profile\/[^/]+)?\/characters\/(\d+)(?:\/|$)/;

/** `url` is undefined for a tab that extensions may not read, such as the browser's settings. */
export function identifyPage(url: string | undefined): Page {
  const { hostname, pathname } = new URL(url || 'about:blank');
  if (DND_BEYOND_HOSTS.includes(hostname)) {
    const characterId = CHARACTER_PATH_PATTERN.exec(pathname)?.[1];
    if (characterId) return { type: 'dndBeyondCharacter', characterId };
    if (/^\/monsters\/[^/]/.test(pathname)) return { type: 'dndBeyondMonster' };
    if (/^\/(?:sign-in|login)\b/.test(pathname)) return { type: 'signIn' };
  }
  if (hostname === ROLL20_HOST) {
    if (/^\/editor(?:\/|$)/.test(pathname)) return { type: 'roll20Game' };
    if (/^\/(?:sessions|login)\b/.test(pathname)) return { type: 'signIn' };
  }
  return { type: 'other' };
}
