import { codeOf, ConnectionFailed, storageFaultOf } from '../db/faults';

interface SystemError extends NodeJS.ErrnoException {
  address?: string;
  hostname?: string;
  port?: number;
}

function listenFault({ code, address, hostname, port }: SystemError): string {
  if (code === 'EADDRINUSE')
    return `Port ${port} is in use. Stop what is using it, or choose another with --port.`;
  if (code === 'EACCES')
    return `This user may not listen on port ${port}. Choose one above 1023 with --port.`;
  return `${address ?? hostname} is not an address of this machine. Check --host.`;
}

/** What the operator reads when a command fails: the cause and what to do, without a stack trace. */
export function explain(error: SystemError): string {
  const { message } = error;
  if (error instanceof ConnectionFailed)
    return `Cannot connect to PostgreSQL (${message}). Check DATABASE_URL.`;
  if (error.syscall === 'listen' || error.syscall === 'getaddrinfo') return listenFault(error);
  if (/^SQLITE_(NOTADB|CORRUPT)/.test(codeOf(error))) {
    return `The database is damaged (${message}). Bring back a backup with \`lending restore\`.`;
  }
  if (/^SQLITE_(CANTOPEN|READONLY)/.test(codeOf(error))) {
    return `Cannot write to the database (${message}). Run this as the user who owns the data folder.`;
  }
  if (storageFaultOf(error) === 'full')
    return `Cannot write to the disk (${message}). Check that it has room.`;
  return message;
}
