import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

type StackParser = (stack: string) => StackFrame[];

const ERROR_TYPE_PATTERN = /^\w{1,64}$/;

function filterFrames({ type, value, stacktrace }: Exception, parseStack: StackParser): StackFrame[] {
  const frames = stacktrace?.frames ?? [];
  // A stack starts with the message, and a line of it such as "at home" is parsed as a frame. Those frames come last.
  const messageFrameCount = parseStack(`${type}: ${value}`).length;
  return frames.slice(0, Math.max(0, frames.length - messageFrameCount)).map((frame) => ({
    filename: frame.filename,
    function: frame.function,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  }));
}

function filterException(exception: Exception, parseStack: StackParser): Exception {
  const { type = '', mechanism } = exception;
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: filterFrames(exception, parseStack) },
  };
}

/** Builds a new event from an allowlist of fields. Messages are left out, since they can quote SQL or the user's text. */
export function filterCrashEvent(event: ErrorEvent, parseStack: StackParser): ErrorEvent | null {
  const exceptions = event.exception?.values;
  if (!exceptions) return null;
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: 'javascript',
    level: event.level,
    release: event.release,
    environment: event.environment,
    exception: { values: exceptions.map((exception) => filterException(exception, parseStack)) },
  };
}
