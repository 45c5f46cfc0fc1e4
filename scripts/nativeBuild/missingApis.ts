import type { BundleSource } from './bundleSources.ts';

/** Browsers have these APIs. Hermes and Expo's polyfills do not, yet the export accepts them. */
const MISSING_API_PATTERNS = [
  /\.toSorted\b/g,
  /\b(Array\.fromAsync|Promise\.try|RegExp\.escape|Uint8Array\.from(Base64|Hex))\b/g,
  /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat)[A-Z]\w+(?=\()/g,
  /\bcrypto\.(getRandomValues|randomUUID|subtle)\b/g,
  /\bWebAssembly\.\w+/g,
];

/** Each of these packages checks for the API first, or uses it only in code that the app never calls. */
const REVIEWED_APIS_BY_PACKAGE: Record<string, string[]> = {
  '@noble/hashes': ['crypto.getRandomValues', 'Uint8Array.fromHex'],
  '@sentry/browser': ['WebAssembly.Exception'],
  '@sentry/core': ['crypto.randomUUID', 'WebAssembly.Exception'],
  'drizzle-orm': ['crypto.subtle'],
  'react-hook-form': ['crypto.randomUUID'],
  uuid: ['crypto.getRandomValues', 'crypto.randomUUID'],
};

/** Describes each unreviewed use, in `source`, of an API that a phone lacks. */
export function findMissingApiUses(source: BundleSource): string[] {
  const packageName = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source.path)?.[1] ?? '';
  const reviewedApiNames = REVIEWED_APIS_BY_PACKAGE[packageName] ?? [];
  const apiNames = MISSING_API_PATTERNS.flatMap((pattern) => source.text.match(pattern) ?? []);
  return [...new Set(apiNames)]
    .filter((apiName) => !reviewedApiNames.includes(apiName))
    .map((apiName) => `${apiName} in ${source.path}`);
}
