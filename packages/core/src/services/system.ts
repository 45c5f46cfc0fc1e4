export type Unsubscribe = () => void;
export type CancelTimer = () => void;

export interface Clock {
  /** Returns the wall-clock time in milliseconds since the Unix epoch. */
  now(): number;
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}

export interface RandomSource {
  /** Production implementations are cryptographically secure. */
  getBytes(byteCount: number): Uint8Array;
}

export interface KeepAwake {
  /** Keeps the screen on until every returned release function has been called. */
  acquire(): () => void;
}

export type HapticPattern = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  play(pattern: HapticPattern): void;
}

export interface ErrorReporter {
  report(error: unknown): void;
}
