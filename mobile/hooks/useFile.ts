import { useEffect, useState } from 'react';
import type { Route } from '@lending/core';
import { toast } from '@/components/base';
import type { Failure } from '@/services/failure';
import { shareFile } from '@/services/sharing';
import { send, type SendInput } from '@/store/send';
import { useSend } from './useSend';
import { useOnline } from './useSession';

type FileRoute = Route & { reply: string };

interface FileSharer<R extends Route> {
  share: (input: SendInput<R>, fileName: string) => Promise<void>;
  busy: boolean;
  failure: Failure | undefined;
}

/** Fetches a file and opens the share sheet, or in a browser downloads it. */
export function useShareFile<R extends FileRoute>(route: R): FileSharer<R> {
  const sender = useSend(route);
  async function share(input: SendInput<R>, fileName: string): Promise<void> {
    const outcome = await sender.send(input);
    if (!outcome.ok) return;
    await shareFile(fileName, route.reply, outcome.reply as ArrayBuffer).catch(() =>
      toast.error('The file could not be shared. Check that the phone has free space.'),
    );
  }
  return { share, busy: sender.busy, failure: sender.failure };
}

interface Photo {
  uri?: string;
  failure?: Failure;
}

function dataUri(mimeType: string, bytes: ArrayBuffer): string {
  return `data:${mimeType};base64,${btoa(Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join(''))}`;
}

/** A photo held in memory only. Change `version` to fetch it again. */
export function usePhoto<R extends FileRoute>(
  route: R,
  input: SendInput<R>,
  { skip = false, version }: { skip?: boolean; version?: string | number | null } = {},
): Photo {
  const [photo, setPhoto] = useState<Photo & { key: string }>();
  const online = useOnline();
  const key = JSON.stringify([input, version]);
  const wanted = !skip && !(photo?.key === key && photo.uri);
  useEffect(() => {
    if (!wanted) return;
    let current = true;
    const [sameInput] = JSON.parse(key) as [SendInput<R>];
    void send(route, sameInput).then((outcome) => {
      if (!current) return;
      setPhoto(
        outcome.ok
          ? { key, uri: dataUri(route.reply, outcome.reply as ArrayBuffer) }
          : { key, failure: outcome.failure },
      );
    });
    return () => void (current = false);
  }, [route, key, wanted, online]);
  return !skip && photo?.key === key ? photo : {};
}
