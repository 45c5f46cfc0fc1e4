import { z } from 'zod';
import {
  characterSheetSchema,
  DIFFICULTIES,
  DEFAULT_GAME_SYSTEM_ID,
  GAME_SYSTEM_IDS,
} from '../gameSystems/index.ts';

export const AI_MODES = ['rules', 'encounter', 'monster', 'loot', 'scan'] as const;
export type AiMode = (typeof AI_MODES)[number];

export const AI_TOKEN_COSTS: Record<AiMode, number> = {
  rules: 1,
  encounter: 1,
  monster: 1,
  loot: 1,
  scan: 2,
};

export const AI_TIMEOUT_MS = 30_000;
export const MAX_PROMPT_LENGTH = 500;
export const MAX_SCAN_BASE64_LENGTH = 8 * 1024 * 1024;

const MAX_PARTY_SIZE = 100;
/** The base64 encodings of the first bytes of a JPEG, PNG and WebP file. */
const IMAGE_PREFIX_PATTERN = /^(?:\/9j\/|iVBORw0KGg|UklGR)/;

export const requestedDifficultySchema = z.enum(DIFFICULTIES).exclude(['trivial']);
const promptSchema = z.string().trim().max(MAX_PROMPT_LENGTH);

const baseRequestSchema = z.object({
  requestId: z.uuid().optional(),
  system: z.enum(GAME_SYSTEM_IDS).default(DEFAULT_GAME_SYSTEM_ID),
});

export const aiRequestSchema = z.discriminatedUnion('mode', [
  baseRequestSchema.extend({
    mode: z.literal('rules'),
    prompt: promptSchema.min(1),
    /** Gives a follow-up such as "And underwater?" its subject. */
    previousPrompt: promptSchema.optional(),
  }),
  baseRequestSchema
    .extend({
      mode: z.literal('encounter'),
      prompt: promptSchema,
      difficulty: requestedDifficultySchema,
      party: z.array(characterSheetSchema).min(1).max(MAX_PARTY_SIZE),
    })
    .refine(
      ({ system, party }) => party.every((sheet) => sheet.system === system),
      'Expected a party of the same system',
    ),
  baseRequestSchema.extend({ mode: z.literal('monster'), prompt: promptSchema.min(1) }),
  baseRequestSchema.extend({
    mode: z.literal('loot'),
    prompt: promptSchema,
    /** An index of the tiers of the system's treasure generator. */
    tierIndex: z.int().min(0),
  }),
  baseRequestSchema.extend({
    mode: z.literal('scan'),
    subject: z.enum(['character', 'statblock']).default('character'),
    image: z
      .string()
      .max(MAX_SCAN_BASE64_LENGTH)
      .regex(IMAGE_PREFIX_PATTERN, 'Expected a JPEG, PNG or WebP file in base64'),
  }),
]);

export type AiRequest = z.output<typeof aiRequestSchema>;
export type ModeRequest<Mode extends AiMode> = Extract<AiRequest, { mode: Mode }>;
export type ScanRequest = ModeRequest<'scan'>;
