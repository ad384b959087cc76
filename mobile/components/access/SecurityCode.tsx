import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { FieldValues } from 'react-hook-form';
import { authRoutes, type Challenge, RESEND_AFTER_SECONDS, serverRoutes } from '@lending/core';
import { Button, Notice, toast } from '@/components/base';
import { type FieldProps, TextField } from '@/components/form';
import { useCountdown } from '@/hooks/useCountdown';
import { useRead } from '@/hooks/useRead';
import { useReadWhilePending } from '@/hooks/useReadWhilePending';
import { useSend } from '@/hooks/useSend';
import { typography } from '@/theme';
import { AuthenticatorCodeField } from './AuthenticatorCodeField';
import { DemoPhoneButton } from './DemoPeople';

type Props<V extends FieldValues> = Pick<FieldProps<V>, 'control' | 'name'> & {
  challenge: Pick<Challenge, 'challengeId' | 'phoneEnd'> & { by?: 'authenticator' };
  onSubmit?: () => void;
};

function SmsCodeField<V extends FieldValues>({
  challenge: { challengeId, phoneEnd },
  onSubmit,
  ...field
}: Props<V>): ReactElement {
  const unsent = useRead(serverRoutes.about, {}).data?.smsConnected === false;
  const delivery = useReadWhilePending(
    authRoutes.codeStatus,
    { query: { challengeId } },
    ({ status }) => !unsent && (status === 'waiting' || status === 'failed'),
  ).data?.status;
  const refused = delivery === 'failed' && !unsent;
  return (
    <>
      {unsent && (
        <Notice
          title="No SMS will come"
          message="This server has no SMS sender yet. The person who runs it can read your code with the command: lending messages"
        />
      )}
      {refused && (
        <Notice
          tone="bad"
          title="The code was not sent"
          message={`The SMS to the number ending ${phoneEnd} did not go. Ask for a new code in a minute. If that fails too, tell your lender.`}
        />
      )}
      <TextField
        {...field}
        label="Security code"
        hint={
          unsent || refused || delivery === 'ended'
            ? 'It has 6 digits and lasts 5 minutes.'
            : `${delivery === 'sent' ? 'We sent' : 'We are sending'} 6 digits by SMS to the number ending ${phoneEnd}.`
        }
        autoFocus
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        style={styles.digits}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

export function SecurityCodeField<V extends FieldValues>({ challenge, ...field }: Props<V>): ReactElement {
  return challenge.by ? (
    <AuthenticatorCodeField {...field} />
  ) : (
    <SmsCodeField challenge={challenge} {...field} />
  );
}

const nextTurnMs = (): number => Date.now() + RESEND_AFTER_SECONDS * 1000;

/** What to do when the SMS has not come. */
export function ResendCode({ challengeId }: { challengeId: string }): ReactElement {
  const demo = useRead(serverRoutes.about, {}).data?.demo;
  const resend = useSend(authRoutes.resendCode);
  const [untilMs, setUntilMs] = useState(nextTurnMs);
  const seconds = Math.min(useCountdown(untilMs), RESEND_AFTER_SECONDS);
  const { failure } = resend;

  async function ask(): Promise<void> {
    if (!(await resend.send({ body: { challengeId } })).ok) return;
    setUntilMs(nextTurnMs());
    toast.success('A new code is on its way');
  }

  return (
    <>
      <Notice
        tone="bad"
        message={(failure?.kind === 'refusal' && failure.fields?.code) || failure?.message}
      />
      <Button
        kind="text"
        label={seconds > 0 ? `Send a new code in ${seconds} s` : 'Send a new code'}
        disabled={seconds > 0}
        busy={resend.busy}
        onPress={ask}
      />
      {demo && <DemoPhoneButton {...demo} />}
    </>
  );
}

const styles = StyleSheet.create({ digits: { ...typography.title, letterSpacing: 8, textAlign: 'center' } });
