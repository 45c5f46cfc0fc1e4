import { z } from 'zod';
import type { ModelQuery } from '../modelClient.ts';

/** Queries the model for one request. The timeout and the concurrency limit already apply. */
export type AskModel = <Answer>(query: ModelQuery<Answer>) => Promise<Answer>;

export const shortNameSchema = z.string().min(3).max(40);
export const sentencesSchema = z.string().min(1).max(300);
