import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { type PayerSuggestion, type UnmatchedMoney, unmatchedMoneyRoutes as routes } from '@lending/core';
import { Loaded, Notice, Sheet, Text, toast } from '@/components/base';
import { Choices, FieldCard, InputBox, ReasonSheet, SaveButton, SwitchField } from '@/components/form';
import { useRead } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useMoney } from '@/hooks/useSession';

interface Props {
  money: UnmatchedMoney;
  onClose: () => void;
}

export function AssignSheet({ money: { id, amount, why, textToRemember }, onClose }: Props): ReactElement {
  const shown = useMoney();
  const [search, setSearch] = useState('');
  const payers = useRead(routes.suggestions, {
    params: { id },
    query: { search: search.trim() || undefined },
  });
  const form = useRouteForm(routes.assign, {
    params: { id },
    defaults: { remember: false },
    askBeforeLeaving: false,
    onSaved: () => {
      toast.success('Assigned. The client gets a receipt');
      onClose();
    },
  });
  const [accountId, clientId] = useWatch({ control: form.control, name: ['accountId', 'clientId'] });

  function choose(payer?: PayerSuggestion): void {
    form.setValue('accountId', payer?.accountId ?? undefined);
    form.setValue('clientId', payer?.clientId);
    form.clearErrors();
  }
  function type(text: string): void {
    setSearch(text);
    choose();
  }
  const idOf = (payer: PayerSuggestion): string => payer.accountId ?? payer.clientId;
  const labelOf = ({ clientName, accountNo, balance, because }: PayerSuggestion): string =>
    [`${clientName}, ${accountNo ? `${accountNo}, balance ${shown.amount(balance)}` : 'member'}`, because]
      .filter(Boolean)
      .join('. ');

  return (
    <Sheet title={`Assign ${shown.money(amount)}`} busy={form.busy} onClose={onClose}>
      {why === 'before_import' && (
        <Notice
          tone="warning"
          message="If the imported balance counts this already, choose Not new money instead."
        />
      )}
      <InputBox label="Name, phone or account number" value={search} onChangeText={type} maxLength={100} />
      <Loaded read={payers}>
        {({ items }) =>
          items.length > 0 ? (
            <FieldCard label={search.trim() ? 'Found' : 'It may be'} hint="What exceeds the balance is held.">
              <Choices
                label="Whose it is"
                options={items.map((payer) => ({ value: idOf(payer), label: labelOf(payer) }))}
                chosen={[accountId ?? clientId]}
                onPress={(chosen) => choose(items.find((payer) => idOf(payer) === chosen))}
              />
            </FieldCard>
          ) : (
            <Text tone="neutral">
              {search.trim() ? 'No open account matches.' : 'Search for whoever paid it.'}
            </Text>
          )
        }
      </Loaded>
      {textToRemember !== null && (
        <SwitchField
          control={form.control}
          name="remember"
          label="Remember for next time"
          hint={`Every later line with "${textToRemember}" goes to this client`}
        />
      )}
      <SaveButton form={form} label="Assign it" needsConnection />
    </Sheet>
  );
}

export function RefundSheet({ money: { id, amount }, onClose }: Props): ReactElement {
  const { money } = useMoney();
  return (
    <ReasonSheet
      route={routes.refund}
      options={{ params: { id } }}
      name="reference"
      label="Reference of the transfer"
      title={`Refund ${money(amount)}`}
      message="Send the money back first. This only records it."
      action="Record the refund"
      done="Refund recorded"
      onClose={onClose}
    />
  );
}

export function DismissSheet({ money: { id, amount }, onClose }: Props): ReactElement {
  const { money } = useMoney();
  return (
    <ReasonSheet
      route={routes.dismiss}
      options={{ params: { id } }}
      label="What it is"
      title={`Take out ${money(amount)}`}
      message="For money that is not a client's new payment, such as cash that you banked. It leaves the books, and later statements pass over it."
      action="Take it out"
      done="Taken out"
      onClose={onClose}
    />
  );
}
