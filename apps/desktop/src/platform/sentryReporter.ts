import {
  captureException,
  globalHandlersIntegration,
  init,
  linkedErrorsIntegration,
} from '@sentry/browser';
import { SENTRY_PRIVACY_OPTIONS } from '@tableside/core/monitoring';
import type { ErrorReporter } from '@tableside/core/services';

export function startSentryReporter(dsn: string): ErrorReporter {
  init({
    ...SENTRY_PRIVACY_OPTIONS,
    dsn,
    defaultIntegrations: [globalHandlersIntegration(), linkedErrorsIntegration()],
  });
  return { report: (error) => captureException(error) };
}
