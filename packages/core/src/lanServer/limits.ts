export const MAX_CONNECTIONS = 256;
/** A browser opens up to 6 HTTP connections and 1 WebSocket. */
export const MAX_CONNECTIONS_PER_ADDRESS = 64;

/** The size of a request line and its headers. */
export const MAX_HEADER_BYTES = 16 * 1024;
/** The time from the first to the last byte of a request. */
export const HEADER_TIMEOUT_MS = 10_000;
/** The time that an HTTP connection stays open without a request. WebSockets are exempt. */
export const IDLE_TIMEOUT_MS = 30_000;

/** The number of frames in one WebSocket message. */
export const MAX_FRAGMENT_COUNT = 1024;

/** Bytes passed to `TcpConnection.write` that the OS has not accepted yet. */
export const MAX_IN_FLIGHT_BYTES = 16 * 1024;
/** A write that finds more than this already queued disconnects the client. */
export const MAX_QUEUED_BYTES = 16 * 1024 * 1024;
/** The time that the in-flight window may stay full without a completed write. */
export const STALL_TIMEOUT_MS = 15_000;
/** The time that a client has to close its side after the server has closed. */
export const CLOSE_TIMEOUT_MS = 5_000;
