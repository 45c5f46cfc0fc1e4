import {
  DEFAULT_GAME_SYSTEM_ID,
  isGameSystemId,
  type GameSystemId,
} from '../gameSystems/gameSystemId.ts';
import { formatHostAddress, parseHostAddress, type HostAddress } from './hostAddress.ts';
import { parseSessionCode } from './sessionCode.ts';

/** The content of the pairing QR code. `v` is the host's protocol version. */
export interface Invitation extends HostAddress {
  v: number;
  sessionCode: string;
  sys: GameSystemId;
}

type InvitationFields = Partial<Record<keyof Invitation, unknown>>;

/** The fields are in the fragment, which a browser does not send in its HTTP request. */
export function formatInvitationUrl(invitation: Invitation): string {
  const { v, sessionCode, sys } = invitation;
  return `http://${formatHostAddress(invitation)}/#v=${v}&sessionCode=${sessionCode}&sys=${sys}`;
}

function readUrlFields(url: string): InvitationFields {
  const [, fragment = ''] = url.split('#');
  const entries = fragment.split('&').map((pair) => pair.split('=') as [string, string?]);
  return { ...Object.fromEntries(entries), ...parseHostAddress(url) } as InvitationFields;
}

function readJsonFields(json: string): InvitationFields {
  try {
    return JSON.parse(json) as InvitationFields;
  } catch {
    return {};
  }
}

/** Parses the URL form or the JSON form. Returns null if `text` is neither. */
export function parseInvitation(text: string): Invitation | null {
  const trimmedText = text.trim();
  const { v, host, port, sessionCode, sys } = trimmedText.startsWith('{')
    ? readJsonFields(trimmedText)
    : readUrlFields(trimmedText);
  if (typeof host !== 'string' || typeof port !== 'number') return null;

  const address = parseHostAddress(formatHostAddress({ host, port }));
  const parsedCode = typeof sessionCode === 'string' ? parseSessionCode(sessionCode) : null;
  const version = typeof v === 'string' ? Number(v) : v;
  if (!address || !parsedCode || typeof version !== 'number') return null;

  return {
    v: version,
    ...address,
    sessionCode: parsedCode,
    sys: isGameSystemId(sys) ? sys : DEFAULT_GAME_SYSTEM_ID,
  };
}
