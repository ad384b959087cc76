import { type ReactElement, type ReactNode, useState } from 'react';
import { type LoanType, loanTypeRoutes } from '@lending/core';
import { HistoryCard } from '@/components/audit/HistoryCard';
import { Button, Loaded, Notice, Page } from '@/components/base';
import { SaveButton, SwitchField } from '@/components/form';
import { ChargeFields, LimitFields, MainFields } from '@/components/loan-types/LoanTypeFields';
import { useHistory } from '@/hooks/useHistory';
import { useLoanTypeForm } from '@/hooks/useLoanTypeForm';
import { type Reading, useRead } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/screen';

interface Props {
  type?: LoanType;
  reads?: Reading<unknown>[];
  children?: ReactNode;
}

/** Optional fields stay out of the way until they are asked for or hold something. */
function Tucked({
  label,
  used,
  children,
}: {
  label: string;
  used: boolean;
  children: ReactElement;
}): ReactElement {
  const [opened, setOpened] = useState(false);
  if (used && !opened) setOpened(true);
  return opened ? (
    children
  ) : (
    <Button kind="outlined" icon="add" label={label} onPress={() => setOpened(true)} />
  );
}

function LoanTypeForm({ type, reads, children }: Props): ReactElement {
  const form = useLoanTypeForm(type);
  const { control } = form;
  const charges = [type?.fee, type?.roundTo, type?.penalty, type && type.rebate === (type.method === 'flat')];
  const limits = [
    type?.minPrincipal,
    type?.maxPrincipal,
    type?.minInstalments,
    type?.maxInstalments,
    type?.minRatePct,
    type?.maxRatePct,
    type?.savingsMultiple,
  ];
  return (
    <Page
      title={type?.name ?? 'New loan type'}
      reads={reads}
      footer={<SaveButton form={form} label="Save" needsConnection />}
    >
      <Notice tone="accent" message={type && 'Changes apply to new applications only.'} />
      <MainFields control={control} />
      <Tucked label="Fee, rounding and penalty" used={charges.some(Boolean)}>
        <ChargeFields control={control} />
      </Tucked>
      <Tucked label="Limits" used={limits.some((limit) => limit != null)}>
        <LimitFields control={control} />
      </Tucked>
      {type && (
        <SwitchField
          control={control}
          name="active"
          label="On offer"
          hint="Switch off to retire it. Its loans run on."
        />
      )}
      {children}
    </Page>
  );
}

export function NewLoanTypeScreen(): ReactElement {
  return <LoanTypeForm />;
}

export function LoanTypeScreen({ route: { params } }: ScreenProps<'LoanType'>): ReactElement {
  const read = useRead(loanTypeRoutes.get, { params: { id: params.id } });
  const history = useHistory(params.id);
  if (read.data) {
    return (
      <LoanTypeForm type={read.data} reads={[read, history]}>
        <HistoryCard history={history} />
      </LoanTypeForm>
    );
  }
  return (
    <Page title="Loan type">
      <Loaded read={read}>{() => null}</Loaded>
    </Page>
  );
}
