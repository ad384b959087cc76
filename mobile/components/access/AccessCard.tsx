import { type ReactElement, useState } from 'react';
import {
  authenticatorRoutes,
  clientAccessRoutes,
  MANAGERS,
  type SetupCode,
  staffRoutes,
} from '@lending/core';
import { Button, Card, DividedRows, Notice, Row, Sheet, StatementRow, Text, toast } from '@/components/base';
import { useClock } from '@/hooks/useClock';
import { useConfirm } from '@/hooks/useConfirm';
import { useSend } from '@/hooks/useSend';
import { useHasRole } from '@/hooks/useSession';
import { isRefusal } from '@/services/failure';

function SetupCodeSheet({
  name,
  code,
  onClose,
}: {
  name: string;
  code: SetupCode;
  onClose: () => void;
}): ReactElement {
  const { formatInstant } = useClock();
  return (
    <Sheet title={`Setup code for ${name}`} onClose={onClose}>
      <DividedRows>
        <StatementRow total copyable label="Setup code" value={code.setupCode} />
      </DividedRows>
      <Text>1. They open the app and tap “First time or forgot password”.</Text>
      <Text>2. They enter their phone number and this code.</Text>
      <Text>3. They enter the code from our SMS and choose a password.</Text>
      <Notice
        message={`Give it only to them, face to face, and never by SMS. It works once, until ${formatInstant(code.expiresAt)}.`}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

interface Props {
  kind: 'client' | 'staff';
  id: string;
  name: string;
  /** Where it is known. */
  hasPassword?: boolean;
  hasAuthenticator?: boolean;
}

/** Lets a person in with a setup code, or signs them out of a lost phone. */
export function AccessCard({ kind, id, name, hasPassword, hasAuthenticator }: Props): ReactElement {
  const routes = kind === 'staff' ? staffRoutes : clientAccessRoutes;
  const issuing = useSend(routes.setupCode);
  const ending = useSend(routes.endSessions);
  const removing = useSend(authenticatorRoutes.removeFor);
  const mayEnd = useHasRole(MANAGERS) && hasPassword !== false;
  const confirm = useConfirm();
  const [code, setCode] = useState<SetupCode>();
  const failure = removing.failure ?? ending.failure ?? issuing.failure;

  async function issue(): Promise<void> {
    let outcome = await issuing.send({ params: { id }, body: { seen: { codeWaiting: false } } });
    if (!outcome.ok && isRefusal(outcome.failure, 'changed')) {
      const message = `${name} already has a setup code that still works. A new one stops it.`;
      if (!(await confirm({ title: 'Replace their setup code?', message, action: 'Yes, replace it' })))
        return;
      outcome = await issuing.send({ params: { id }, body: {} });
    }
    if (outcome.ok) setCode(outcome.reply);
  }

  async function end(): Promise<void> {
    const message = `${name} is signed out on every phone and computer. Their password still works.`;
    if (!(await confirm({ title: 'End their sessions?', message, action: 'Yes, end them', danger: true })))
      return;
    if ((await ending.send({ params: { id } })).ok) toast.success(`${name} is signed out everywhere`);
  }

  async function removeApp(): Promise<void> {
    const message = `Do this only with ${name} in front of you. They are signed out, and sign in by SMS again.`;
    if (
      !(await confirm({
        title: 'Remove their authenticator app?',
        message,
        action: 'Yes, remove it',
        danger: true,
      }))
    )
      return;
    if ((await removing.send({ params: { id } })).ok) toast.success(`${name} signs in by SMS again`);
  }

  return (
    <Card title="App access">
      <Text variant="caption">
        {hasPassword === false
          ? `${name} cannot sign in yet. Give them a setup code, and they choose their own password.`
          : 'A setup code lets them choose a password, the first time or when they forget it.'}
      </Text>
      <Notice tone="bad" message={isRefusal(failure, 'changed') ? undefined : failure?.message} />
      <Row>
        <Button
          grow
          small
          kind="outlined"
          label="Give setup code"
          needsConnection
          busy={issuing.busy}
          onPress={issue}
        />
        {mayEnd && (
          <Button
            grow
            small
            kind="outlined"
            tone="bad"
            label="End sessions"
            needsConnection
            busy={ending.busy}
            onPress={end}
          />
        )}
      </Row>
      {hasAuthenticator && (
        <Button
          small
          kind="text"
          tone="bad"
          label="Remove their authenticator app"
          needsConnection
          busy={removing.busy}
          onPress={removeApp}
        />
      )}
      {code && <SetupCodeSheet name={name} code={code} onClose={() => setCode(undefined)} />}
    </Card>
  );
}
