/** The process's half of a service whose resources belong to one window. */
export interface Relay<Functions> {
  functions: Functions;
  /** Closes everything that the window left open. Never rejects. */
  close(): Promise<void>;
}
