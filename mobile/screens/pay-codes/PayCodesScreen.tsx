import type { ReactElement } from 'react';
import { PAY_CODE_LABELS, payCodeRoutes } from '@lending/core';
import { EntryCard, Notice, Page, PagedList } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';

export function PayCodesScreen(): ReactElement {
  const go = useGo();
  const ways = useRead(payCodeRoutes.list, {});
  const add = { label: 'Add a code', onPress: () => go.open('PayCode') };
  return (
    <Page title="Pay codes" add={add} reads={[ways]} scroll={false}>
      <PagedList
        list={{ ...ways, data: ways.data?.codes }}
        header={
          ways.data?.gateway && (
            <Notice
              tone="neutral"
              message="Your gateway takes payments in the app. These codes go in reminders, and show when it cannot be used."
            />
          )
        }
        empty={{
          icon: 'keypad',
          title: 'Add your pay-bill or merchant code',
          message: 'Customers see it under Pay, with the charge and the total, and in every reminder.',
          action: add,
        }}
        renderItem={({ id, name, kind, code, charges, active }) => (
          <EntryCard
            icon="keypad"
            title={name}
            note={`${PAY_CODE_LABELS[kind]} ${code}`}
            meta={charges.length > 0 ? 'With its charges' : 'Charges not given'}
            badge={!active && { label: 'Hidden' }}
            onPress={() => go.open('PayCode', { id })}
          />
        )}
      />
    </Page>
  );
}
