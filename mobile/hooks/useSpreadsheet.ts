import { useState } from 'react';
import { getDocumentAsync } from 'expo-document-picker';
import {
  type ChosenColumns,
  type ColumnChoice,
  groupThousands,
  IMPORT_LIMITS,
  type Route,
  spreadsheetRoutes,
} from '@lending/core';
import { isInDoubt } from '@/services/failure';
import type { Upload } from '@/services/upload';
import type { Reply, SendInput } from '@/store/send';
import { useRead } from './useRead';
import { useAttemptId, useSend } from './useSend';

const POLL_MS = 1000;

type Query = Record<string, string | undefined>;

export interface Spreadsheet<Result> {
  fileName: string | undefined;
  result: Result | undefined;
  problem: string | undefined;
  /** Saving was started and its end has not been heard, so some rows may be in. */
  unfinished: boolean;
  /** Set while a file is being sent, checked or saved. */
  progress: { label: string; share: number } | null;
  /** Set while the columns are being pointed out. */
  picking: ColumnChoice | undefined;
  /** Asks for a file and gives it a dry run. */
  choose: () => Promise<void>;
  changeColumns: () => void;
  /** Another dry run, with these columns. */
  readWith: (columns: ChosenColumns) => Promise<void>;
  /** Another dry run, with these added to the query from now on. */
  askWith: (choices: Query) => Promise<void>;
  /** What `askWith` has added for this file. */
  choices: Query;
  confirm: () => Promise<void>;
}

/** For an upload route whose query extends `spreadsheetQuery` and whose reply has a `columnChoice`. */
export function useSpreadsheet<R extends Route & { upload: true }>(
  route: R,
  query: Query = {},
): Spreadsheet<Reply<R>> {
  const [file, setFile] = useState<Upload>();
  const [result, setResult] = useState<Reply<R>>();
  const [problem, setProblem] = useState<string>();
  const [picking, setPicking] = useState<ColumnChoice>();
  const [known, setKnown] = useState<ColumnChoice>();
  const [choices, setChoices] = useState<Query>({});
  const [unfinished, setUnfinished] = useState(false);
  const [id, renewId] = useAttemptId();
  const sender = useSend(route);
  const sent = sender.busy && sender.progress >= 1;
  const rows = useRead(spreadsheetRoutes.progress, { params: { id } }, { skip: !sent, pollMs: POLL_MS }).data
    ?.rows;

  async function run(chosen: Upload, dryRun: boolean, added: Query): Promise<void> {
    setProblem(undefined);
    setUnfinished(!dryRun);
    const input = { file: chosen, query: { ...query, ...added, id, dryRun: String(dryRun) } };
    const outcome = await sender.send(input as unknown as SendInput<R>);
    renewId();
    if (outcome.ok) {
      setResult(outcome.reply);
      setKnown((outcome.reply as { columnChoice?: ColumnChoice }).columnChoice);
      setPicking(undefined);
      return setUnfinished(false);
    }
    const { failure } = outcome;
    // Where a reply was lost, `unfinished` says all there is to say.
    if (!dryRun && isInDoubt(failure)) return;
    setProblem(failure.message);
    if (failure.kind === 'refusal' && failure.columnChoice) setPicking(failure.columnChoice as ColumnChoice);
  }

  async function check(chosen: Upload, added: Query): Promise<void> {
    setChoices(added);
    setFile(chosen);
    setResult(undefined);
    await run(chosen, true, added);
  }

  async function choose(): Promise<void> {
    // Phones label CSV files with many different types, so the server judges the file by its content.
    const answer = await getDocumentAsync({ base64: false }).catch(() => null);
    if (!answer)
      return setProblem('This file could not be opened. Save it on the phone, then choose it again.');
    const [picked] = answer.assets ?? [];
    if (!picked) return;
    if ((picked.size ?? 0) > IMPORT_LIMITS.fileMb * 2 ** 20)
      return setProblem(`This file is over ${IMPORT_LIMITS.fileMb} MB. Use a smaller one.`);
    setPicking(undefined);
    await check(picked, {});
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
    result: picking ? undefined : result,
    problem,
    unfinished,
    progress: sender.busy ? progress : null,
    picking,
    choose,
    changeColumns: () => setPicking(known),
    readWith: async (columns) =>
      file && check({ ...file, fields: { columns: JSON.stringify(columns) } }, choices),
    askWith: async (more) => file && check(file, { ...choices, ...more }),
    choices,
    confirm: async () => file && run(file, false, choices),
  };
}
