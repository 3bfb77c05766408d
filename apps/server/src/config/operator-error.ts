/** A problem that whoever runs the desk can mend. It is shown as one line, without a stack trace. */
export class OperatorError extends Error {}

/** The most telling line of any thrown value. Node reports a refused connection with a code alone. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const reason = error.message || ('code' in error ? String(error.code) : error.name);
  return reason.replace(/\s+/g, ' ').trim();
}
