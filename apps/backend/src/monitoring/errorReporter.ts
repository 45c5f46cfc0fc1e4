import { SENTRY_PRIVACY_OPTIONS } from '@tableside/core/monitoring';
import type { ErrorReporter } from '@tableside/core/services';

const FLUSH_TIMEOUT_MS = 2000;

export interface BufferedErrorReporter extends ErrorReporter {
  flush(): Promise<unknown>;
}

/** Without a `dsn`, Sentry is not loaded and errors appear only in the log. */
export async function startErrorReporter(dsn: string | undefined): Promise<BufferedErrorReporter> {
  if (dsn === undefined) return { report() {}, flush: async () => {} };

  const sentry = await import('@sentry/node');
  sentry.initWithoutDefaultIntegrations({
    ...SENTRY_PRIVACY_OPTIONS,
    dsn,
    integrations: [sentry.linkedErrorsIntegration()],
    skipOpenTelemetrySetup: true,
    registerEsmLoaderHooks: false,
  });
  return {
    report: (error) => sentry.captureException(error),
    flush: () => sentry.flush(FLUSH_TIMEOUT_MS),
  };
}
