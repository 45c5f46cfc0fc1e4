import type { ErrorReporter } from '@tableside/core/services';

export const errorReporter: ErrorReporter = { report: (error) => console.error(error) };
