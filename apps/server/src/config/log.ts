import { destination, pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

export function createLog(level: string, to: DestinationStream = standardOutput()): Log {
  return pino({ level, base: undefined, serializers: { err: describeError } }, to);
}

// A stream that has met a full disk would end the process, or hang it at exit. So its lines go, and a new one begins.
function standardOutput(): DestinationStream {
  let stream: ReturnType<typeof destination> | undefined;
  function open(): ReturnType<typeof destination> {
    // Lines are not held back to go out together: on a full disk, those held at exit would hang it.
    const opened = destination({ sync: false });
    return opened.on('error', () => {
      if (stream === opened) stream = undefined;
      opened.destroy();
    });
  }
  return { write: (line) => void (stream ??= open()).write(line) };
}

// Drivers hang the offending row or request on their errors, so only these parts are logged.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}
