interface StackFrame {
  filename?: string;
  function?: string;
  lineno?: number;
  colno?: number;
  in_app?: boolean;
}

interface ExceptionValue {
  type?: string;
  value?: string;
  mechanism?: { type: string; handled?: boolean };
  stacktrace?: { frames?: StackFrame[] };
}

interface ErrorEvent {
  exception?: { values?: ExceptionValue[] };
}

const ALLOWED_EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];
const ALLOWED_FRAME_FIELDS = ['filename', 'function', 'lineno', 'colno', 'in_app'];

function pickFields<Value extends object>(value: Value, fields: readonly string[]): Value {
  const entries = Object.entries(value).filter(([field]) => fields.includes(field));
  return Object.fromEntries(entries) as Value;
}

/** A stack begins with `message`, and Sentry parses a line such as "meet at dawn" as a frame. */
function isCodeFrame({ filename, lineno }: StackFrame, message: string): boolean {
  if (filename === undefined || lineno === undefined) return false;
  return !message.includes(filename) && !new RegExp(`:0*${lineno}\\b`).test(message);
}

/** Omits the message, because error messages quote values such as SQL parameters. */
function scrubException({
  type,
  value = '',
  mechanism,
  stacktrace,
}: ExceptionValue): ExceptionValue {
  const frames = (stacktrace?.frames ?? [])
    .filter((frame) => isCodeFrame(frame, value))
    .map((frame) => pickFields(frame, ALLOWED_FRAME_FIELDS));
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames },
  };
}

/** Rebuilds `event` from the fields that cannot hold user content. Drops an event without an error. */
function scrubEvent<Event extends ErrorEvent>(event: Event): Event | null {
  const values = event.exception?.values?.map(scrubException);
  return values ? { ...pickFields(event, ALLOWED_EVENT_FIELDS), exception: { values } } : null;
}

/** The options of every Sentry SDK: error types and stack traces, and nothing else. */
export const SENTRY_PRIVACY_OPTIONS = {
  sendDefaultPii: false,
  sendClientReports: false,
  maxBreadcrumbs: 0,
  beforeSend: scrubEvent,
};
