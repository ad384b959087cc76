import { useState } from 'react';
import { getDocumentAsync } from 'expo-document-picker';
import { groupThousands, IMPORT_LIMITS, type ImportResult, importRoutes } from '@lending/core';
import { isInDoubt } from '@/services/failure';
import type { Upload } from '@/services/upload';
import { useRead } from './useRead';
import { useAttemptId, useSend } from './useSend';

const POLL_MS = 1000;

interface Importer {
  fileName: string | undefined;
  result: ImportResult | undefined;
  problem: string | undefined;
  /** The import was started and its end has not been heard, so some loans may be in. */
  unfinished: boolean;
  /** Set while a file is being sent, checked or imported. */
  progress: { label: string; share: number } | null;
  /** Asks for a file and gives it a dry run. */
  choose: () => Promise<void>;
  confirm: () => Promise<void>;
}

export function useImport(): Importer {
  const [file, setFile] = useState<Upload>();
  const [result, setResult] = useState<ImportResult>();
  const [problem, setProblem] = useState<string>();
  const [unfinished, setUnfinished] = useState(false);
  const [id, renewId] = useAttemptId();
  const sender = useSend(importRoutes.run);
  const sent = sender.busy && sender.progress >= 1;
  const rows = useRead(importRoutes.progress, { params: { id } }, { skip: !sent, pollMs: POLL_MS }).data
    ?.rows;

  async function run(chosen: Upload, dryRun: boolean): Promise<void> {
    setProblem(undefined);
    setUnfinished(!dryRun);
    const outcome = await sender.send({ file: chosen, query: { id, dryRun: String(dryRun) } });
    renewId();
    // Where a reply was lost, `unfinished` says all there is to say.
    if (!outcome.ok)
      return setProblem(!dryRun && isInDoubt(outcome.failure) ? undefined : outcome.failure.message);
    setResult(outcome.reply);
    setUnfinished(false);
  }

  async function choose(): Promise<void> {
    // Phones label CSV files with many different types, so the server judges the file by its content.
    const answer = await getDocumentAsync({ base64: false }).catch(() => null);
    if (!answer)
      return setProblem('This file could not be opened. Save it on the phone, then choose it again.');
    const [picked] = answer.assets ?? [];
    if (!picked) return;
    setFile(picked);
    setResult(undefined);
    if ((picked.size ?? 0) <= IMPORT_LIMITS.fileMb * 2 ** 20) await run(picked, true);
    else setProblem(`This file is over ${IMPORT_LIMITS.fileMb} MB. Use a smaller one.`);
  }

  const progress =
    sent && rows
      ? {
          label: `${groupThousands(rows.done)} of ${groupThousands(rows.total)} rows`,
          share: rows.done / rows.total,
        }
      : { label: sent ? 'Reading the file' : 'Sending the file', share: sent ? 0 : sender.progress };
  return {
    fileName: file?.name,
    result,
    problem,
    unfinished,
    progress: sender.busy ? progress : null,
    choose,
    confirm: async () => file && run(file, false),
  };
}
