import type { Socket } from 'node:net';
import pg from 'pg';

const PATIENCE_MS = 10_000;
export const CONNECT_MS = 10_000;

/** A session that is done, or is waiting on its client, is ended. That frees its locks. */
const CHECK_SESSION = `
  select case when state = 'active' and wait_event_type is distinct from 'Client' then true
    else not (xact_start is null or pg_terminate_backend(pid) is not null) end as working
  from pg_stat_activity where pid = $1 and usename = current_user`;

async function isWorking(connectionString: string, pid: number | undefined): Promise<boolean> {
  const probe = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECT_MS,
    query_timeout: CONNECT_MS,
  });
  probe.on('error', () => {});
  try {
    await probe.connect();
    return (await probe.query<{ working: boolean }>(CHECK_SESSION, [pid])).rows[0]?.working ?? false;
  } catch {
    return false;
  } finally {
    void probe.end();
  }
}

/**
 * A firewall or a failover can silence a connection without closing it. A plain time-out would also end a long report
 * or a migration, so after each silence a new connection asks whether the query is still being worked on.
 */
export async function watchForSilence<T>(
  url: string,
  client: pg.Client,
  pid: number | undefined,
  answer: Promise<T>,
): Promise<T> {
  const socket = client.connection.stream as Socket;
  let [bytesHeard, answered] = [socket.bytesRead, false];
  const timer = setTimeout(async () => {
    const working = socket.bytesRead > bytesHeard || (await isWorking(url, pid));
    if (answered) return;
    if (!working && socket.bytesRead === bytesHeard)
      return void socket.destroy(new Error('The connection went silent'));
    bytesHeard = socket.bytesRead;
    timer.refresh();
  }, PATIENCE_MS);
  try {
    return await answer;
  } finally {
    answered = true;
    clearTimeout(timer);
  }
}
