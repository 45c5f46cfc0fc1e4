import * as sentry from '@sentry/react-native';
import { SENTRY_PRIVACY_OPTIONS } from '@tableside/core/monitoring';
import type { ErrorReporter } from '@tableside/core/services';
import packageJson from '../../package.json';

/** Starts Sentry if `dsn` is set. Otherwise errors go to the console and nowhere else. */
export function startErrorReporter(dsn: string | null): ErrorReporter {
  if (dsn === null) return { report: (error) => console.error(error) };

  sentry.init({
    ...SENTRY_PRIVACY_OPTIONS,
    dsn,
    release: `tableside@${packageJson.version}`,
    // The native SDKs bypass beforeSend, and a native exception's message can quote user content.
    enableNative: false,
    defaultIntegrations: [
      sentry.reactNativeErrorHandlersIntegration(),
      // nativeLinkedErrorsIntegration() would send the `name` of a cause that is a plain object.
      sentry.browserLinkedErrorsIntegration(),
      sentry.createReactNativeRewriteFrames(),
      sentry.debugMetaIntegration(),
    ],
  });
  return { report: (error) => sentry.captureException(error) };
}
