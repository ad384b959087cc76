import type { ReactElement } from 'react';
import { accountRoutes, potTransferRoutes, STAFF } from '@lending/core';
import { takesPayments } from '@/components/accounts/standing';
import { Loaded, Notice, Sheet, Text, toast } from '@/components/base';
import { ClientField } from '@/components/clients/ClientField';
import { AmountField, ChoiceField, SaveButton } from '@/components/form';
import { useList } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useAttemptId } from '@/hooks/useSend';
import { useHasRole, useMoney } from '@/hooks/useSession';
import type { PotProps } from './PotPage';

/** Shares go to another member, and any other pot to the member's own loan. */
export function TransferSheet({
  member,
  shown,
  onClose,
}: Omit<PotProps, 'read'> & { onClose: () => void }): ReactElement {
  const { money, amount } = useMoney();
  const [id] = useAttemptId();
  const { clientId } = member;
  const toMember = shown.pot === 'shares';
  const atOnce = !useHasRole(STAFF) && shown.pot === 'savings';
  const accounts = useList(accountRoutes.list, { query: { clientId, owingAtLeast: 1 } }, { skip: toMember });
  const loans = accounts.data?.filter(takesPayments) ?? [];
  const form = useRouteForm(potTransferRoutes.ask, {
    params: { id: clientId, pot: shown.pot },
    defaults: { accountId: loans.length === 1 ? loans[0]?.id : undefined },
    extra: ({ toClientId }) => ({ id, toClientId: toClientId ?? undefined }),
    check: (values) => ({
      amount: values.amount > shown.free ? `Only ${money(shown.free)} is free` : undefined,
      toClientId: toMember && !values.toClientId ? 'Choose the member who gets them' : undefined,
      accountId: !toMember && !values.accountId ? 'Choose the loan' : undefined,
    }),
    onSaved: ({ status }) => {
      toast.success(status === 'done' ? 'Paid to your loan' : 'Sent to a manager for approval');
      onClose();
    },
  });
  const { control } = form;
  const rest = (
    <>
      <AmountField control={control} name="amount" label="Amount" hint={`Up to ${money(shown.free)}`} />
      <Text tone="neutral">
        {atOnce
          ? 'It moves at once, with no charge.'
          : 'It is set aside now, and moves once a manager approves.'}
      </Text>
      <SaveButton form={form} label={atOnce ? 'Pay it to my loan' : 'Ask for approval'} needsConnection />
    </>
  );
  return (
    <Sheet
      title={toMember ? `Transfer ${shown.name}` : `Repay from ${shown.name}`}
      unsaved={form.unsaved}
      busy={form.busy}
      onClose={onClose}
    >
      {toMember ? (
        <>
          <ClientField control={control} name="toClientId" label="To member" except={[clientId]} />
          {rest}
        </>
      ) : (
        <Loaded read={accounts}>
          {() =>
            loans.length === 0 ? (
              <Notice tone="neutral" message="There is no loan to repay." />
            ) : (
              <>
                <ChoiceField
                  control={control}
                  name="accountId"
                  label="Loan"
                  options={loans.map((loan) => ({
                    value: loan.id,
                    label: `${loan.accountNo}, balance ${amount(loan.balance)}`,
                  }))}
                />
                {rest}
              </>
            )
          }
        </Loaded>
      )}
    </Sheet>
  );
}
