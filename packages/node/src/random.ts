import { randomBytes } from 'node:crypto';
import type { RandomSource } from '@tableside/core/services';

export const nodeRandom: RandomSource = { getBytes: (byteCount) => randomBytes(byteCount) };
