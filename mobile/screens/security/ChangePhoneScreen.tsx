import { type ReactElement, type ReactNode, useState } from 'react';
import { type Challenge, CUSTOMERS, formatPhone, phoneChangeRoutes } from '@lending/core';
import { ResendCode, SecurityCodeField } from '@/components/access/SecurityCode';
import { Button, Notice, Page, toast } from '@/components/base';
import { PasswordField, PhoneField, SaveButton } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useHasRole, useMe } from '@/hooks/useSession';

function StepPage(props: { footer: ReactNode; children: ReactNode }): ReactElement {
  const { phone } = useMe();
  return <Page title="Change number" subtitle={`Now ${formatPhone(phone)}`} {...props} />;
}

function NumberStep({ onSent }: { onSent: (challenge: Challenge) => void }): ReactElement {
  const isCustomer = useHasRole(CUSTOMERS);
  const form = useRouteForm(phoneChangeRoutes.start, {
    defaults: { phone: '', password: '' },
    askBeforeLeaving: false,
    onSaved: onSent,
  });
  return (
    <StepPage footer={<SaveButton form={form} label="Send code" needsConnection />}>
      <Notice
        tone="accent"
        message={
          isCustomer
            ? 'Your codes, receipts and loans will go to the new number. A loan that is approved but not yet paid out must be approved again.'
            : 'You will sign in with the new number, and your codes will go to it.'
        }
      />
      <PhoneField
        control={form.control}
        name="phone"
        label="New phone number"
        hint="Have that phone with you. We send it a code."
      />
      <PasswordField control={form.control} name="password" label="Password" onSubmitEditing={form.submit} />
    </StepPage>
  );
}

function CodeStep({ challenge, onRestart }: { challenge: Challenge; onRestart: () => void }): ReactElement {
  const go = useGo();
  const { challengeId } = challenge;
  const form = useRouteForm(phoneChangeRoutes.confirm, {
    defaults: { code: '' },
    extra: { challengeId },
    askBeforeLeaving: false,
    onSaved({ phone }) {
      toast.success(`Your number is now ${formatPhone(phone)}`);
      go.back();
    },
  });
  return (
    <StepPage footer={<SaveButton form={form} label="Change my number" needsConnection />}>
      <SecurityCodeField control={form.control} name="code" challenge={challenge} onSubmit={form.submit} />
      <ResendCode challengeId={challengeId} />
      <Button kind="text" label="Use another number" onPress={onRestart} />
    </StepPage>
  );
}

export function ChangePhoneScreen(): ReactElement {
  const [challenge, setChallenge] = useState<Challenge>();
  return challenge ? (
    <CodeStep challenge={challenge} onRestart={() => setChallenge(undefined)} />
  ) : (
    <NumberStep onSent={setChallenge} />
  );
}
