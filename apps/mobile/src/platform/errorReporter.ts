import * as sentry from '@sentry/react-native';
import { SENTRY_PRIVACY_OPTIONS } from '@tableside/core/monitoring';
import type { ErrorReporter } from '@tableside/core/services';

/** Starts Sentry if `dsn` is set. Otherwise errors go to the console and nowhere else. */
export function startErrorReporter(dsn: string | null): ErrorReporter {
  if (dsn === null) return { report: (error) => console.error(error) };

  sentry.init({
    ...SENTRY_PRIVACY_OPTIONS,
    dsn,
    defaultIntegrations: [
      sentry.reactNativeErrorHandlersIntegration(),
      sentry.nativeLinkedErrorsIntegration(),
      sentry.nativeReleaseIntegration(),
      sentry.createReactNativeRewriteFrames(),
      sentry.debugMetaIntegration(),
    ],
    // The native SDKs do not call beforeSend, so everything but their crash handler is off.
    enableAutoSessionTracking: false,
    enableAutoBreadcrumbTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableCaptureFailedRequests: false,
    enableMemoryIntrospection: false,
  });
  return { report: (error) => sentry.captureException(error) };
}
