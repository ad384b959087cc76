import { formatMoney } from '@lending/core';
import type { RestoredLender } from '../features/operations/recovery/restored';

const STEPS = [
  'Everyone has been signed out, and setup codes no longer work. Redo what happened after the backup:',
  '  1. Before anyone else signs in, deactivate staff who have left, and redo changes of role, phone, password and authenticator.',
  '  2. Add the clients, loans and imports that are missing. Give missing members their own numbers before adding new ones.',
  "  3. Enter the later payments from their SMS receipts, the officers' counts and the providers' statements.",
  "  4. Look for each loan listed above in the provider's statement and the cash book. It needs approving again.",
  '     Record one that was paid out as a transfer made outside the app, so that it is not sent twice.',
  "  5. Record the members' withdrawals, share-outs and refunds that were paid since. Until then that money shows as still theirs.",
];

function describeLender({
  organization,
  lastReceipt,
  nextReceiptNo,
  nextAccountNo,
  loansInDoubt,
  withdrawalsInDoubt,
}: RestoredLender): string[] {
  const last = lastReceipt
    ? `its last receipt is ${lastReceipt.receiptNo}, of ${lastReceipt.at}`
    : 'it has no receipts';
  return [
    `${organization.name}: ${last}. Numbers go on from ${nextReceiptNo} and ${nextAccountNo}.`,
    ...loansInDoubt.map(
      ({ fullName, principal, status }) =>
        `  May have been paid out: ${fullName}, ${formatMoney(principal, organization.currency)} (was ${status === 'disbursed' ? 'awaiting its payout' : status})`,
    ),
    ...withdrawalsInDoubt.map(
      ({ clientName, gross }) =>
        `  May have been paid out: ${clientName}, ${formatMoney(gross, organization.currency)} (a withdrawal that was waiting)`,
    ),
  ];
}

/** What the operator and the managers must do after a restore. */
export function describeRedo(lenders: RestoredLender[], lost: string[] = []): string {
  const missing =
    lost.length > 0 ? ['The replaced database also held:', ...lost.map((line) => `  ${line}`)] : [];
  // A name must not be able to steer the terminal.
  return [...lenders.flatMap(describeLender), ...missing, ...STEPS]
    .map((line) => line.replace(/\p{Cc}/gu, ' '))
    .join('\n');
}
