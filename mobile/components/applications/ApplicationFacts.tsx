import type { ReactElement } from 'react';
import upperFirst from 'lodash/upperFirst';
import {
  APPLICATION_STATUS_LABELS,
  type ApplicationReview,
  formatPhone,
  PRODUCT_LABELS,
  rateWords,
  termsWords,
} from '@lending/core';
import { Badge, Card, StatementRow } from '@/components/base';
import { useClock } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';
import { applicationBadge } from './ApplicationRow';
import { TermRows } from './TermRows';

export function ApplicationFacts({ application }: { application: ApplicationReview }): ReactElement {
  const go = useGo();
  const { money } = useMoney();
  const { formatInstant } = useClock();
  const {
    product,
    status,
    itemDescription,
    bankAccount,
    decidedAt,
    settles,
    otherBalance,
    otherAccountsOverdue: late,
  } = application;
  const badge = applicationBadge(application);
  const decision = status === 'rejected' ? badge.label : APPLICATION_STATUS_LABELS.approved;
  return (
    <>
      <Card rows title={application.loanTypeName ?? PRODUCT_LABELS[product]} right={<Badge {...badge} />}>
        <StatementRow total label="Principal" value={money(application.principal)} />
        <StatementRow
          dense
          label="Client"
          value={application.clientName}
          onPress={() => go.open('Client', { id: application.clientId })}
        />
        {itemDescription !== null && <StatementRow dense label="Item" value={itemDescription} />}
        <StatementRow dense label="Term" value={termsWords(application)} />
        <StatementRow dense label="Interest" value={upperFirst(rateWords(application))} />
        {settles && (
          <StatementRow
            dense
            label="Top-up of"
            note={settles.payoff > 0 ? `${money(settles.payoff)} of this loan settles it` : 'Now closed'}
            value={settles.accountNo}
            onPress={() => go.open('Account', { id: settles.accountId })}
          />
        )}
        <TermRows terms={application} serialNumber={application.serialNumber} />
        {otherBalance > 0 && (
          <StatementRow
            dense
            label="Already owes"
            note={late > 0 ? `${late} overdue` : 'Nothing overdue'}
            tone={late > 0 ? 'bad' : undefined}
            value={money(otherBalance)}
          />
        )}
        <StatementRow
          dense
          label="Made by"
          note={formatInstant(application.createdAt)}
          value={application.imported ? 'Imported' : application.createdByName}
        />
        {decidedAt !== null && (
          <StatementRow
            dense
            label={`${decision} by`}
            note={formatInstant(decidedAt)}
            value={application.decidedByName}
          />
        )}
      </Card>
      {product === 'cash_loan' && !application.imported && (
        <Card rows title="Where the money goes">
          <StatementRow
            dense
            label="Mobile money"
            value={formatPhone(application.walletPhone ?? application.clientPhone)}
          />
          {bankAccount && (
            <StatementRow
              dense
              label={bankAccount.bankName}
              note={bankAccount.accountName}
              value={bankAccount.accountNumber}
            />
          )}
        </Card>
      )}
    </>
  );
}
