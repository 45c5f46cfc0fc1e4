export const DEFAULT_PORT = 4747;
export const MAX_PORT = 65_535;
const MAX_LABEL_LENGTH = 63;

export interface HostAddress {
  host: string;
  port: number;
}

const ADDRESS_PATTERN = /^(?:https?:\/\/)?([a-z0-9][a-z0-9.-]{0,252})(?::(\d{1,5}))?(?:[/#].*)?$/;

function isValidHost(host: string): boolean {
  const labels = host.split('.');
  // On Android, a WebSocket URL with such a label throws a native exception that ends the app.
  if (labels.some((label) => label === '' || label.length > MAX_LABEL_LENGTH)) return false;
  const isNumeric = /^[\d.]+$/.test(host);
  return !isNumeric || (labels.length === 4 && labels.every((octet) => Number(octet) <= 255));
}

/** Parses a typed address. The scheme and the port are optional. */
export function parseHostAddress(text: string, defaultPort = DEFAULT_PORT): HostAddress | null {
  // The decimal keypad of many locales has a comma in place of the period.
  const normalizedText = text.replace(/\s/g, '').replaceAll(',', '.').toLowerCase();
  const [, host, portText] = ADDRESS_PATTERN.exec(normalizedText) ?? [];
  const port = Number(portText ?? defaultPort);
  if (host === undefined || !isValidHost(host) || port < 1 || port > MAX_PORT) return null;
  return { host, port };
}

export function formatHostAddress({ host, port }: HostAddress): string {
  return `${host}:${port}`;
}
