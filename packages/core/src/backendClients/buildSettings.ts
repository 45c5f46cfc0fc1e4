import { z } from 'zod';

export interface BuildSettings {
  backend: { url: string; entitlementPublicKey: string } | null;
  sentryDsn: string | null;
}

// A session token must not cross a network unencrypted.
const SECURE_URL_PATTERN = /^(?:https:\/\/|http:\/\/(?:localhost|127\.0\.0\.1)(?::\d+)?(?:\/|$))/;

const backendSchema = z.object({
  EXPO_PUBLIC_BACKEND_URL: z.url().regex(SECURE_URL_PATTERN, 'Expected https, or http on loopback'),
  EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY: z.hex().length(64),
});

/** Reads the EXPO_PUBLIC_ variables. Throws an error that names each invalid one. */
export function parseBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const sentryDsn = environment.EXPO_PUBLIC_SENTRY_DSN || null;
  if (!environment.EXPO_PUBLIC_BACKEND_URL) return { backend: null, sentryDsn };

  const { data, error } = backendSchema.safeParse(environment);
  if (error) throw new Error(`The build settings are invalid:\n${z.prettifyError(error)}`);
  return {
    backend: {
      url: data.EXPO_PUBLIC_BACKEND_URL.replace(/\/$/, ''),
      entitlementPublicKey: data.EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY,
    },
    sentryDsn,
  };
}
