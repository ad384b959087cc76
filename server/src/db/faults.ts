/** PostgreSQL could not be reached, or the connection was lost. The cause is in the message. */
export class ConnectionFailed extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    // Where a name has several addresses, Node's error has a code but no message.
    super(cause.message || cause.code);
  }
}

const CANNOT_WRITE = /^(SQLITE_(FULL|IOERR|READONLY)|ENOSPC$|EDQUOT$|53100$)/;
// PostgreSQL's classes for a broken connection, a lack of resources and a shutdown.
const CANNOT_ANSWER = /^(SQLITE_BUSY|(08|53|57)\w{3}$)/;

export function codeOf(error: unknown): string {
  return String((error as { code?: unknown } | undefined)?.code ?? '');
}

/** Tells a fault that passes, and that the operator can mend, from a bug. */
export function storageFaultOf(error: unknown): 'full' | 'down' | null {
  if (CANNOT_WRITE.test(codeOf(error))) return 'full';
  return error instanceof ConnectionFailed || CANNOT_ANSWER.test(codeOf(error)) ? 'down' : null;
}
