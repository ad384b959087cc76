import { statfs } from 'node:fs/promises';
import { dayIn, formatDay, type Organization, type ServerStatus } from '@lending/core';
import type { Context } from '../../../context';
import { readOutcome } from '../../../db/outcomes';
import { readSetting } from '../../../db/settings';
import { bad, good, unused, type Verdict } from './finding';

const LOW_DISK_MB = 500;

/** What all lenders on a server share. It says only whether each is well, so that none learns another's size. */
export async function examineServer(
  { store, dataDir }: Context,
  { timezone }: Organization,
  { takenAt, overdue, failure }: ServerStatus['backup'],
): Promise<Record<'backup' | 'copy' | 'books' | 'disk', Verdict>> {
  const on = (at: string): string => formatDay(dayIn(new Date(at), timezone));
  const isDemo = (await readSetting(store.db, 'purpose')) === 'demo';

  function backup(): Verdict {
    const cure = 'Run `lending backup` on the server. It takes one now, or says why it cannot.';
    if (failure) return bad(`The backup on ${on(failure.at)} failed. ${failure.message}`, cure);
    if (!takenAt) return isDemo ? unused('The demo takes none.') : bad('None has been taken yet.', cure);
    return overdue ? bad(`The last was on ${on(takenAt)}.`, cure) : good(`Taken on ${on(takenAt)}.`);
  }

  async function copy(): Promise<Verdict> {
    const [copied, failed] = [
      await readOutcome(store.db, 'copied'),
      await readOutcome(store.db, 'not_copied'),
    ];
    if (failed && failed.at > (copied?.at ?? ''))
      return bad(
        `Copying failed on ${on(failed.at)}.`,
        'Run `lending backup` to see why BACKUP_COMMAND fails.',
      );
    if (copied && takenAt && copied.at >= takenAt) return good(`Copied on ${on(copied.at)}.`);
    if (isDemo) return unused('The demo makes none.');
    const words = copied
      ? 'The last backup has not left the server.'
      : 'Backups stay on the server, and would be lost with it.';
    return bad(words, 'Set BACKUP_COMMAND to a command that copies "$BACKUP_FILE" to another machine.');
  }

  async function books(): Promise<Verdict> {
    const verified = await readOutcome(store.db, 'verified');
    if (!verified) return unused('Not checked yet. A live server checks them daily.');
    if (verified.addsUp) return good(`They added up on ${on(verified.at)}.`);
    return bad(
      `The check on ${on(verified.at)} found a fault on this server.`,
      'Run `lending verify`, which names each record.',
    );
  }

  async function disk(): Promise<Verdict> {
    const cure = 'Free some space on the server, or give it a larger disk.';
    if (!(await store.hasRoom())) return bad('It is full, so nothing can be saved.', cure);
    const room = dataDir ? await statfs(dataDir).catch(() => null) : null;
    const isLow = room && room.bavail * room.bsize < LOW_DISK_MB * 2 ** 20;
    return isLow ? bad(`Under ${LOW_DISK_MB} MB is free.`, cure) : good('There is room.');
  }

  return { backup: backup(), copy: await copy(), books: await books(), disk: await disk() };
}
