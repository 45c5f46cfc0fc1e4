import { parseBuildSettings, type BuildSettings } from '@tableside/core/backendClients';

declare const process: { env: Record<string, string | undefined> };

export function readBuildSettings(): BuildSettings {
  // Expo inlines a variable only where its whole name follows `process.env`.
  return parseBuildSettings({
    EXPO_PUBLIC_BACKEND_URL: process.env.EXPO_PUBLIC_BACKEND_URL,
    EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY: process.env.EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY,
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
  });
}
