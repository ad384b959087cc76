import type { ReactElement } from 'react';
import { PRODUCT_LABELS } from '@lending/core';
import { PRODUCT_ICONS } from '@/components/applications/ApplicationRow';
import { EntryCard, Page, PagedList } from '@/components/base';
import { typeInWords } from '@/components/loan-types/typeInWords';
import { useGo } from '@/hooks/useGo';
import { useLoanTypes } from '@/hooks/useLoanTypes';
import { useMoney } from '@/hooks/useSession';

export function LoanTypesScreen(): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const types = useLoanTypes();
  const add = { label: 'Add loan type', onPress: () => go.open('NewLoanType') };
  return (
    <Page title="Loan types" add={add} reads={[types]} scroll={false}>
      <PagedList
        list={types}
        empty={{
          icon: 'options',
          title: 'Loans are monthly, with flat interest',
          message: 'Add a loan type to lend by the day or week, on a reducing balance, or with a fee.',
          action: add,
        }}
        renderItem={(type) => (
          <EntryCard
            icon={PRODUCT_ICONS[type.product]}
            discTone={type.active ? 'accent' : 'neutral'}
            title={type.name}
            note={typeInWords(type, amount)}
            meta={PRODUCT_LABELS[type.product]}
            badge={!type.active && { label: 'Retired' }}
            onPress={() => go.open('LoanType', { id: type.id })}
          />
        )}
      />
    </Page>
  );
}
