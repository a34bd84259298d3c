import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const BUNDLE_NAME = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;
const EXCEPTION_TYPE = /^\w*(Error|Exception)$/;
const HEXADECIMAL_ID = /^[0-9a-f-]{32,36}$/;
const MECHANISM_TYPE = /^(onerror|onunhandledrejection)$/;
const RELEASE = /^[\w.-]+@[\d.]+\+[\d.]+$/;

/**
 * Builds the outgoing event from an allowlist. Each string that it copies must match a fixed
 * format, so free text such as a player name cannot pass through any field.
 */
export function sanitizeEvent(event: ErrorEvent, tags: Record<string, string>): ErrorEvent {
  return {
    type: undefined,
    event_id: filterByFormat(event.event_id, HEXADECIMAL_ID),
    timestamp: event.timestamp,
    platform: 'javascript',
    level: event.level === 'fatal' ? 'fatal' : 'error',
    environment: __DEV__ ? 'development' : 'production',
    release: filterByFormat(event.release, RELEASE),
    tags,
    exception: { values: event.exception?.values?.map(sanitizeException) },
    debug_meta: {
      images: event.debug_meta?.images?.flatMap(({ code_file = '', debug_id }) =>
        BUNDLE_NAME.test(code_file) && HEXADECIMAL_ID.test(debug_id)
          ? [{ type: 'sourcemap', code_file, debug_id }]
          : [],
      ),
    },
  };
}

/** Omits the message: yup, ts-pattern and drizzle print the offending values in it. */
function sanitizeException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type: filterByFormat(type, EXCEPTION_TYPE) ?? 'Error',
    mechanism: {
      type: filterByFormat(mechanism?.type, MECHANISM_TYPE) ?? 'generic',
      handled: mechanism?.handled !== false,
    },
    stacktrace: stacktrace && { frames: stacktrace.frames?.map(sanitizeFrame) },
  };
}

/**
 * Omits the function name, because the stack parser can read a line of a multi-line message as a
 * frame. Sentry restores the name from the source map.
 */
function sanitizeFrame({ filename, lineno, colno }: StackFrame): StackFrame {
  return { filename: filterByFormat(filename, BUNDLE_NAME), lineno, colno };
}

function filterByFormat(value: string | undefined, format: RegExp): string | undefined {
  return value !== undefined && format.test(value) ? value : undefined;
}
