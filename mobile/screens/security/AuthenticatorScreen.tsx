import { type ReactElement, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { authenticatorRoutes as routes, type RouteReply } from '@lending/core';
import { AuthenticatorCodeField } from '@/components/access/AuthenticatorCodeField';
import { QrCode } from '@/components/access/QrCode';
import { RecoveryCodes } from '@/components/access/RecoveryCodes';
import { Button, Card, Loaded, Notice, Page, Sheet, StatementRow, Text, toast } from '@/components/base';
import { PasswordField, SaveButton, TextField } from '@/components/form';
import { useRead } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useMe } from '@/hooks/useSession';

type Started = RouteReply<typeof routes.start>;
type OnCodes = (codes: string[]) => void;

function Start({ onStarted }: { onStarted: (started: Started) => void }): ReactElement {
  const { needsAuthenticator, organization } = useMe();
  const form = useRouteForm(routes.start, {
    defaults: { password: '' },
    askBeforeLeaving: false,
    onSaved: onStarted,
  });
  return (
    <>
      {needsAuthenticator && (
        <Notice message={`${organization.name} requires this of managers. Add one to go on.`} />
      )}
      <Card title="Sign in without SMS">
        <Text variant="caption">
          An authenticator app makes your security codes on your phone. You can then sign in when no SMS
          comes, and someone who takes over your number cannot.
        </Text>
      </Card>
      <PasswordField
        control={form.control}
        name="password"
        label="Your password"
        onSubmitEditing={form.submit}
      />
      <SaveButton form={form} label="Add an app" needsConnection />
    </>
  );
}

function Confirm({ secret, uri, onCodes }: Started & { onCodes: OnCodes }): ReactElement {
  const form = useRouteForm(routes.confirm, {
    defaults: { code: '' },
    askBeforeLeaving: false,
    onSaved: ({ recoveryCodes }) => onCodes(recoveryCodes),
  });
  const openApp = (): Promise<void> =>
    Linking.openURL(uri).catch(() => toast.error('This phone has no authenticator app. Install one first.'));
  return (
    <>
      <Card title="Scan this with your authenticator app">
        <QrCode text={uri} label="QR code for your authenticator app" />
        <StatementRow copyable label="Or type this key" value={secret.replace(/.{4}(?!$)/g, '$& ')} />
        {Platform.OS !== 'web' && (
          <Button kind="outlined" label="Open the app on this phone" onPress={openApp} />
        )}
      </Card>
      <TextField
        control={form.control}
        name="code"
        label="The 6 digits that it shows"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      <SaveButton form={form} label="Turn on" needsConnection />
    </>
  );
}

const CHANGES = {
  renewCodes: { title: 'New recovery codes', note: 'Your old recovery codes stop working.' },
  remove: {
    title: 'Remove the app',
    note: 'You sign in by SMS again, and your other devices are signed out.',
  },
};
type ChangeName = keyof typeof CHANGES;

function ChangeSheet({
  name,
  onCodes,
  onClose,
}: {
  name: ChangeName;
  onCodes: OnCodes;
  onClose: () => void;
}): ReactElement {
  const { title, note } = CHANGES[name];
  const form = useRouteForm(routes[name], {
    defaults: { password: '', code: '' },
    askBeforeLeaving: false,
    onSaved(reply: { recoveryCodes?: string[] }) {
      onClose();
      if (reply.recoveryCodes) onCodes(reply.recoveryCodes);
    },
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{note}</Text>
      <PasswordField control={form.control} name="password" label="Your password" />
      <AuthenticatorCodeField control={form.control} name="code" onSubmit={form.submit} />
      <SaveButton form={form} label="Confirm" needsConnection />
    </Sheet>
  );
}

function InUse({ codesLeft, onCodes }: { codesLeft: number; onCodes: OnCodes }): ReactElement {
  const [change, setChange] = useState<ChangeName>();
  return (
    <>
      <Card rows>
        <StatementRow label="You sign in with" value="Authenticator app" />
        <StatementRow label="Recovery codes left" value={String(codesLeft)} />
      </Card>
      <Button kind="outlined" label={CHANGES.renewCodes.title} onPress={() => setChange('renewCodes')} />
      <Button kind="outlined" tone="bad" label={CHANGES.remove.title} onPress={() => setChange('remove')} />
      {change && <ChangeSheet name={change} onCodes={onCodes} onClose={() => setChange(undefined)} />}
    </>
  );
}

export function AuthenticatorScreen(): ReactElement {
  const read = useRead(routes.get, {});
  const [started, setStarted] = useState<Started>();
  const [codes, setCodes] = useState<string[]>();

  function showCodes(drawn: string[]): void {
    setCodes(drawn);
    setStarted(undefined);
  }

  return (
    <Page title="Authenticator app" reads={[read]}>
      <Loaded read={read}>
        {({ on, recoveryCodesLeft }) => {
          if (codes) return <RecoveryCodes codes={codes} onDone={() => setCodes(undefined)} />;
          if (on) return <InUse codesLeft={recoveryCodesLeft} onCodes={showCodes} />;
          return started ? <Confirm {...started} onCodes={showCodes} /> : <Start onStarted={setStarted} />;
        }}
      </Loaded>
    </Page>
  );
}
