// The browser serialises each function and runs it in the tab, so none can use its module's scope.

export type CharacterResponse =
  { status: 'found'; data: unknown } | { status: 'signedOut' | 'private' | 'failed' };

/** Requests the character as the page itself does. The access token never leaves the tab. */
export async function fetchCharacter(
  characterId: string,
  timeoutMs: number,
): Promise<CharacterResponse> {
  const signal = AbortSignal.timeout(timeoutMs);
  // A public character needs no token, so a failure here is not final.
  const token = await fetch('https://auth-service.dndbeyond.com/v1/cobalt-token', {
    method: 'POST',
    credentials: 'include',
    signal,
  })
    .then((response) => response.json() as Promise<{ token?: string | null }>)
    .then((body) => body.token)
    .catch(() => null);

  const response = await fetch(
    `https://character-service.dndbeyond.com/character/v5/character/${characterId}?includeCustomItems=true`,
    { headers: token ? { Authorization: `Bearer ${token}` } : {}, signal },
  );
  const refusal = { status: token ? 'private' : 'signedOut' } as const;
  if ([401, 403, 404].includes(response.status)) return refusal;
  if (!response.ok) return { status: 'failed' };

  const body = (await response.json()) as { success?: boolean; data?: unknown };
  return body.success === false ? refusal : { status: 'found', data: body.data };
}

/** Returns an empty string if the page shows no statblock. */
export function getStatblockHtml(): string {
  return document.querySelector('.mon-stat-block, .mon-stat-block-2024')?.outerHTML ?? '';
}
