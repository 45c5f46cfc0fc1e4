export const DEFAULT_PORT = 4747;
const MAX_PORT = 65535;

export interface HostAddress {
  host: string;
  port: number;
}

const ADDRESS_PATTERN = /^(?:https?:\/\/)?([a-z0-9][a-z0-9.-]{0,252})(?::(\d{1,5}))?(?:[/#].*)?$/;

function isMalformedIpAddress(host: string): boolean {
  if (!/^[\d.]+$/.test(host)) return false;
  const octets = host.split('.');
  return octets.length !== 4 || octets.some((octet) => octet === '' || Number(octet) > 255);
}

/** Parses a typed address. The scheme and the port are optional. */
export function parseHostAddress(text: string, defaultPort = DEFAULT_PORT): HostAddress | null {
  // The decimal keypad of many locales has a comma in place of the period.
  const normalizedText = text.replace(/\s/g, '').replaceAll(',', '.').toLowerCase();
  const [, host, portText] = ADDRESS_PATTERN.exec(normalizedText) ?? [];
  const port = Number(portText ?? defaultPort);
  if (host === undefined || isMalformedIpAddress(host) || port < 1 || port > MAX_PORT) return null;
  return { host, port };
}

export function formatHostAddress({ host, port }: HostAddress): string {
  return `${host}:${port}`;
}
