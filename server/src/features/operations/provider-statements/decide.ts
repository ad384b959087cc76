import { keyOf, type PaymentChannel, toMajor, type UnmatchedWhy } from '@lending/core';
import type { Db } from '../../../db/tables';
import { newId } from '../../../ids';
import { type Directory, lookUp, type Named } from '../payers/directory';
import { type Holdings, obstacleTo, readHoldings } from '../payers/holdings';
import { readKnownPayers, textToRemember } from '../payers/known';
import { type Match, onlyPayer } from '../payers/match';
import { payerPhoneIn, wholeWord, type Word, wordsIn } from '../payers/words';
import type { Line } from './read';
import { readRecorded, type Recorded } from './repeats';

export type Decision = { line: Line } & (
  | { kind: 'repeated'; recorded: Recorded }
  | { kind: 'matched'; id: string; payer: Named; holdings: Holdings }
  | { kind: 'unmatched'; id: string; why: UnmatchedWhy; candidateIds: string[] }
);

function cluesIn(line: Line, { organization }: Directory): { words: Word[]; payer: Word; known: string } {
  const { country, currency } = organization;
  const phone = payerPhoneIn(line.payer, country);
  const ownFigures = [line.referenceKey, toMajor(line.amount, currency).replace(/\.0+$/, '')];
  // A provider's description repeats the line's own reference, amount and payer, which the payer did not write.
  const described = wordsIn(line.description, country).filter(
    (word) => !ownFigures.includes(word.key) && !(phone && word.phone === phone),
  );
  const typed = [wholeWord(line.accountText, country), ...wordsIn(line.accountText, country)];
  const known = keyOf(textToRemember(line) ?? '');
  return { words: [...typed, ...described], payer: { key: '', phone, parts: [] }, known };
}

async function matchLines(db: Db, directory: Directory, lines: readonly Line[]): Promise<Map<Line, Match>> {
  const clues = lines.map((line) => ({ line, ...cluesIn(line, directory) }));
  const words = clues.flatMap((clue) => [...clue.words, clue.payer]);
  const find = await lookUp(db, directory, words);
  const knownKeys = clues.flatMap(({ known }) => known || []);
  const remembered = await readKnownPayers(db, directory.organization.id, knownKeys);
  return new Map(
    clues.map(({ line, words, payer, known }) => {
      const named = words.map(find);
      const byText = onlyPayer(named);
      if (byText.payer) return [line, byText];
      const hint = remembered.get(known);
      if (hint) return [line, onlyPayer([...named, [hint]])];
      return [line, byText.candidateIds.length > 0 ? byText : onlyPayer([find(payer)])];
    }),
  );
}

/** What to do with each line. `earlier` is the new money of lines before these that is not in the database. */
export async function decideLines(
  db: Db,
  directory: Directory,
  channel: PaymentChannel,
  lines: readonly Line[],
  earlier = new Map<string, Recorded>(),
): Promise<Decision[]> {
  const { organization } = directory;
  const keys = lines.map(({ referenceKey }) => referenceKey);
  const inBooks = await readRecorded(db, { orgId: organization.id, channel }, keys);
  const fresh = lines.filter(({ referenceKey }) => !inBooks.has(referenceKey));
  const matches = await matchLines(db, directory, fresh);
  const clientIds = [...matches.values()].flatMap(({ payer }) => payer?.clientId ?? []);
  const holdingsOf = await readHoldings(db, organization, clientIds);

  return lines.map((line): Decision => {
    const { referenceKey, amount, paidOn } = line;
    const recorded = inBooks.get(referenceKey) ?? earlier.get(referenceKey);
    if (recorded) return { line, kind: 'repeated', recorded };
    const id = newId();
    earlier.set(referenceKey, { recordId: id, total: amount, amounts: [amount] });
    const { payer = null, candidateIds = [] } = matches.get(line) ?? {};
    const holdings = payer && holdingsOf.get(payer.clientId);
    const unmatched = { line, id, kind: 'unmatched', candidateIds } as const;
    if (!payer || !holdings) return { ...unmatched, why: candidateIds.length > 0 ? 'several' : 'unknown' };
    const why = obstacleTo(holdings, payer.accountId, paidOn);
    return why ? { ...unmatched, why } : { line, id, kind: 'matched', payer, holdings };
  });
}
