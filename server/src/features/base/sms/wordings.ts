import {
  fieldRefusal,
  fillWording,
  type Message,
  MESSAGE_KINDS,
  type MessageKind,
  MESSAGES,
  type Rewording,
  type SmsWording,
  wordingProblem,
} from '@lending/core';
import type { Change } from '../../../change';
import { prepared } from '../../../db/prepared';
import type { Db } from '../../../db/tables';
import { requireAsSeen } from '../../../seen';
import { recordAudit } from '../audit/record';

export type Wordings = Record<MessageKind, string>;

/** Fixed text, or sentences of which some are in the lender's own words. */
export type SmsWords = string | (string | Message)[];

const selectOwn = prepared((db, orgId: string) =>
  db.selectFrom('messageWordings').select(['kind', 'wording']).where('orgId', '=', orgId),
);

const STANDARD_WORDINGS = Object.fromEntries(
  MESSAGE_KINDS.map((kind) => [kind, MESSAGES[kind].standard]),
) as Wordings;

/** A wording that lacks a figure which a later release added gives way to the standard one. */
export async function readWordings(db: Db, orgId: string): Promise<Wordings> {
  const own = await selectOwn(db, orgId);
  const entries = MESSAGE_KINDS.map((kind) => {
    const wording = own.find((row) => row.kind === kind)?.wording;
    return [kind, wording && !wordingProblem(kind, wording) ? wording : MESSAGES[kind].standard];
  });
  return Object.fromEntries(entries) as Wordings;
}

export async function wordingsFor({ tx, organization, hasStandardWordings }: Change): Promise<Wordings> {
  return hasStandardWordings ? STANDARD_WORDINGS : readWordings(tx, organization.id);
}

export function putInWords(words: SmsWords, wordings: Wordings): string {
  return [words]
    .flat()
    .map((part) => (typeof part === 'string' ? part : fillWording(wordings[part.kind], part.values)))
    .join(' ');
}

export async function reword(
  change: Change,
  kind: MessageKind,
  { seen, ...body }: Rewording,
): Promise<SmsWording> {
  const { tx, organization } = change;
  const { standard } = MESSAGES[kind];
  const wording = body.wording ?? standard;
  const problem = wordingProblem(kind, wording);
  if (problem) throw fieldRefusal('wording', problem);
  const orgId = organization.id;
  await tx.selectFrom('organizations').select('id').where('id', '=', orgId).forNoKeyUpdate().execute();
  const before = { wording: (await readWordings(tx, orgId))[kind] };
  requireAsSeen(before, seen, { wording });
  if (wording === before.wording) return { kind, wording };
  await tx.deleteFrom('messageWordings').where('orgId', '=', orgId).where('kind', '=', kind).execute();
  if (wording !== standard) await tx.insertInto('messageWordings').values({ orgId, kind, wording }).execute();
  await recordAudit(change, {
    entity: 'organization',
    entityId: orgId,
    action: 'message_reworded',
    reason: MESSAGES[kind].label,
    before,
    after: { wording },
  });
  return { kind, wording };
}
