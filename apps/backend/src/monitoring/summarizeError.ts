export interface ErrorSummary {
  type: string;
  /** A constant such as "ECONNREFUSED" or a PostgreSQL SQLSTATE. */
  code?: string;
  stack: string;
  cause?: ErrorSummary;
}

/** Describes `error` without its message, which can quote SQL parameters or an email address. */
export function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { type: typeof error, stack: '' };

  const frames = (error.stack ?? '')
    .split('\n')
    .filter((line) => line.startsWith('    at ') && !error.message.includes(line));
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    stack: frames.join('\n'),
    cause: error.cause === undefined ? undefined : summarizeError(error.cause),
  };
}
