import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, Loaded, Notice } from '@/components/base';
import { ChoiceField, type FieldProps, InputBox } from '@/components/form';
import type { AccountSearch } from '@/hooks/useAccountSearch';
import { useMoney } from '@/hooks/useSession';

/** Finds an account to put money on. */
export function AccountField<V extends FieldValues>({
  found: { accounts, search, setSearch },
  ...field
}: FieldProps<V> & { found: AccountSearch }): ReactElement {
  const { amount } = useMoney();
  // Kept here, because a value from outside a sheet reaches it a render late and moves the cursor.
  const [typed, setTyped] = useState(search);
  function type(text: string): void {
    setTyped(text);
    setSearch(text);
  }
  return (
    <>
      <InputBox label="Name, phone or account number" value={typed} onChangeText={type} maxLength={100} />
      <Loaded read={accounts}>
        {(items) =>
          items.length > 0 ? (
            <ChoiceField
              {...field}
              options={items.map(({ id, clientName, accountNo, balance }) => ({
                value: id,
                label: `${clientName}, ${accountNo}, balance ${amount(balance)}`,
              }))}
            />
          ) : (
            <Notice
              tone="neutral"
              message="No account found that owes this much. Search for the one that was meant."
            />
          )
        }
      </Loaded>
      {accounts.hasMore && (
        <Button kind="text" label="Show more" busy={accounts.fetching} onPress={accounts.loadMore} />
      )}
    </>
  );
}
