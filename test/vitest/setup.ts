import * as fc from 'fast-check';
import { afterEach } from 'vitest';
import { runCleanups } from '../src/cleanup.ts';

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 1) });
afterEach(runCleanups);
