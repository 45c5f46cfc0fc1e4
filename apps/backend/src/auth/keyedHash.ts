import { createHmac } from 'node:crypto';
import type { Config } from '../config.ts';

/** Codes and addresses are few enough to enumerate, so an unkeyed hash would not hide them. */
export function createKeyedHash({ AUTH_SECRET }: Config, ...parts: string[]): string {
  return createHmac('sha256', AUTH_SECRET).update(JSON.stringify(parts)).digest('hex');
}
