import type { ReactElement, ReactNode } from 'react';
import {
  type Collateral,
  collateralRoutes,
  type Guarantor,
  isRepaid,
  noteRoutes,
  paperRoutes,
  PRODUCT_LABELS,
  STAFF,
} from '@lending/core';
import { BankDetailsCard, MilestonesCard, TermsCard } from '@/components/accounts/AccountFacts';
import { AccountPayments } from '@/components/accounts/AccountPayments';
import { BalanceCard } from '@/components/accounts/BalanceCard';
import { ClearDefault, MarkDefault } from '@/components/accounts/DefaultActions';
import { HeldMoneyNotice, RefusedCashNotice } from '@/components/accounts/MoneyAside';
import { ScheduleCard } from '@/components/accounts/ScheduleCard';
import { acceptsMoney, takesPayments, unpaidOutWords } from '@/components/accounts/standing';
import { Button, Loaded, Notice, Page } from '@/components/base';
import { AccountCollateral, ReleasePrompts } from '@/components/collateral/AccountCollateral';
import { ChangesCard, PenaltiesCard } from '@/components/loan-changes/LoanLifeCards';
import { CoverCard } from '@/components/cover/CoverCard';
import { GuarantorsCard } from '@/components/guarantors/GuarantorCards';
import { AddNoteButton } from '@/components/notes/AddNoteButton';
import { NotesCard } from '@/components/notes/NotesCard';
import { AccountQueueCard } from '@/components/offline/AccountQueueCard';
import { PaperLinks } from '@/components/papers/PaperLinks';
import { useAccount } from '@/hooks/useAccount';
import { useGo } from '@/hooks/useGo';
import { useList, useRead } from '@/hooks/useRead';
import { useHasRole } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import type { ShownAccount } from '@/utils/unsynced';

export function AccountScreen({ route: { params } }: ScreenProps<'Account'>): ReactElement {
  const go = useGo();
  const staff = useHasRole(STAFF);
  const read = useAccount(params.id);
  const account = read.data;
  const target = { accountId: params.id };
  const collateral = useList(collateralRoutes.list, { query: target }, { skip: !staff });
  const guarantors = useRead(paperRoutes.guarantors, { params: { id: params.id } }, { skip: !staff });
  const notes = useList(noteRoutes.list, { params, query: { limit: 3 } }, { skip: !staff, pollMs: 0 });
  const product = account && PRODUCT_LABELS[account.product];
  const mainAction = staff ? (
    <Button icon="cash-outline" label="Record payment" onPress={() => go.open('RecordPayment', target)} />
  ) : (
    <Button icon="phone-portrait" label="Pay" needsConnection onPress={() => go.open('Checkout', target)} />
  );
  return (
    <Page
      title={(staff ? account?.clientName : product) ?? 'Account'}
      subtitle={account && (staff ? `${account.accountNo} • ${product}` : account.accountNo)}
      reads={[read]}
      right={staff && account && <AddNoteButton account={account} />}
      footer={account && acceptsMoney(account) && mainAction}
    >
      <Loaded read={read}>
        {(loaded) => (
          <AccountBody
            account={loaded}
            staff={staff}
            collateral={collateral.data}
            notes={staff && <NotesCard accountId={params.id} notes={notes} />}
            guarantors={guarantors.data?.items}
          />
        )}
      </Loaded>
    </Page>
  );
}

interface BodyProps {
  account: ShownAccount;
  staff: boolean;
  collateral: Collateral[] | undefined;
  notes: ReactNode;
  guarantors: Guarantor[] | undefined;
}

function AccountBody({ account, staff, collateral, guarantors, notes }: BodyProps): ReactElement {
  const go = useGo();
  const { id: accountId, applicationId, status } = account;
  const payable = takesPayments(account);
  const mayChange = acceptsMoney(account) || account.changes?.some(({ undoable }) => undoable);
  const payout = { label: 'See payout', onPress: () => go.open('Disburse', { applicationId }) };
  return (
    <>
      <BalanceCard account={account} />
      <ReleasePrompts items={collateral} />
      <RefusedCashNotice account={account} />
      <HeldMoneyNotice account={account} />
      <AccountQueueCard account={account} />
      {notes}
      {account.awaitingPayout && (
        <Notice
          message={unpaidOutWords(account)}
          action={go.canOpen('Disburse') && applicationId ? payout : undefined}
        />
      )}
      {staff && status === 'defaulted' && <ClearDefault account={account} />}
      {staff && payable && (
        <Button
          kind="outlined"
          icon="phone-portrait-outline"
          label="Request mobile money payment"
          needsConnection
          onPress={() => go.open('Checkout', { accountId })}
        />
      )}
      {account.bookedOn && (
        <>
          {account.penalties && <PenaltiesCard penalties={account.penalties} />}
          {account.instalments.length > 0 && <ScheduleCard instalments={account.instalments} />}
          <AccountPayments account={account} />
          {account.changes && <ChangesCard changes={account.changes} />}
          <Button
            kind="outlined"
            icon="document-text-outline"
            label="Statement"
            onPress={() => go.open('Statement', { accountId })}
          />
        </>
      )}
      {account.bookedOn && mayChange && go.canOpen('ChangeLoan') && (
        <Button
          kind="outlined"
          icon="options-outline"
          label="Change or end"
          needsConnection
          onPress={() => go.open('ChangeLoan', { accountId })}
        />
      )}
      {!staff && payable && <BankDetailsCard accountNo={account.accountNo} />}
      {applicationId !== '' && !account.cancelled && (
        <PaperLinks
          applicationId={applicationId}
          hasAgreement={account.loanNo === null}
          clearedAccountId={isRepaid(account) ? accountId : undefined}
        />
      )}
      {staff && Boolean(account.terms?.savingsMultiple) && <CoverCard accountId={accountId} />}
      <GuarantorsCard guarantors={guarantors} />
      <AccountCollateral items={collateral} />
      <TermsCard account={account} />
      {account.history.length > 0 && <MilestonesCard account={account} />}
      {staff && payable && status === 'active' && <MarkDefault account={account} />}
    </>
  );
}
