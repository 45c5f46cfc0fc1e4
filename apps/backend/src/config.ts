import { existsSync } from 'node:fs';
import { z } from 'zod';
import { parsePrivateKey } from './purchases/signedUnlock.ts';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const filePathSchema = z
  .string()
  .trim()
  .refine(existsSync, 'Expected the path of an existing file');

const privateKeySchema = z.string().transform((text, context) => {
  try {
    return parsePrivateKey(text);
  } catch {
    context.addIssue('Expected an Ed25519 key from "npm run keys -w apps/backend"');
    return z.NEVER;
  }
});

/** Each group configures one optional service, so it must be complete or absent. */
const VARIABLE_GROUPS = [
  ['MODEL_URL', 'MODEL_NAME'],
  ['APPLE_APP_ID', 'APPLE_ROOT_CERTIFICATE_FILES'],
  ['STRIPE_SECRET_KEY', 'STRIPE_WEBHOOK_SECRET', 'PUBLIC_URL'],
] as const;

const configSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
    TRUSTED_PROXIES: z.string().optional(),
    DATABASE_URL: z.string().regex(/^postgres(?:ql)?:\/\//, 'Expected a postgres:// URL'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    AUTH_SECRET: z.string().min(32),
    ENTITLEMENT_PRIVATE_KEY: privateKeySchema,

    MODEL_URL: httpUrlSchema.optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_API_KEY: z.string().optional(),
    MODEL_HAS_VISION: z.stringbool().default(false),
    MODEL_CONCURRENCY: z.coerce.number().int().min(1).default(4),
    OCR_CONCURRENCY: z.coerce.number().int().min(1).default(2),

    APPLICATION_ID: z.string().default('app.tableside'),
    APPLE_APP_ID: z.coerce.number().int().optional(),
    APPLE_ROOT_CERTIFICATE_FILES: z
      .string()
      .transform((text) => text.split(','))
      .pipe(z.array(filePathSchema))
      .optional(),
    GOOGLE_SERVICE_ACCOUNT_FILE: filePathSchema.optional(),
    STRIPE_SECRET_KEY: z.string().optional(),
    STRIPE_WEBHOOK_SECRET: z.string().optional(),
    PUBLIC_URL: httpUrlSchema.optional(),

    SENTRY_DSN: httpUrlSchema.optional(),
  })
  .superRefine((config, context) => {
    for (const names of VARIABLE_GROUPS) {
      const presentName = names.find((name) => config[name] !== undefined);
      if (presentName === undefined) continue;
      for (const name of names.filter((candidate) => config[candidate] === undefined)) {
        context.addIssue({ code: 'custom', path: [name], message: `Required with ${presentName}` });
      }
    }
  });

export type Config = z.output<typeof configSchema>;

/** Throws an error that names every missing or invalid variable. An empty variable is absent. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = configSchema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (data) return data;

  const lines = error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(`The configuration is invalid (see docs/backend.md):\n${lines.join('\n')}`);
}
