export const PROTOCOL_VERSION = 1;
export const HEARTBEAT_INTERVAL_MS = 5_000;
/** Either side closes a connection on which it has received nothing for this long. */
export const HEARTBEAT_TIMEOUT_MS = 15_000;
export const MAX_CLIENT_MESSAGE_BYTES = 16 * 1024;
export const CLIENT_MESSAGE_RATE_LIMIT = { maxEventCount: 200, windowMs: 5_000 };
export const WRONG_CODE_RATE_LIMIT = { maxEventCount: 5, windowMs: 60_000 };
export const MAX_DEVICE_COUNT = 64;
