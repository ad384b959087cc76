import { type ReactElement, useState } from 'react';
import { Button, Card, EmptyState, Notice, toast } from '@/components/base';
import { InputBox } from '@/components/form';
import type { InputBoxProps } from '@/components/form/InputBox';
import { setPin, tryPin } from '@/services/browser/vault';
import { endSession } from '@/store/session';
import { pinProblem } from '@/utils/pin';
import { countOf } from '@/utils/plural';

function PinBox(props: InputBoxProps): ReactElement {
  return <InputBox secureTextEntry inputMode="numeric" autoComplete="off" blurOnSubmit={false} {...props} />;
}

export function ChoosePin({ onSet }: { onSet: () => void }): ReactElement {
  const [pin, typePin] = useState('');
  const [again, typeAgain] = useState('');
  const [errors, setErrors] = useState<{ pin?: string; again?: string; saving?: string }>({});
  const [busy, setBusy] = useState(false);

  async function save(): Promise<void> {
    const found = { pin: pinProblem(pin), again: again === pin ? undefined : 'The two PINs differ' };
    setErrors(found);
    if (busy || found.pin || found.again) return;
    setBusy(true);
    await setPin(pin).then(onSet, () =>
      setErrors({ saving: 'The PIN could not be saved. Free some space on this phone, then try again.' }),
    );
    setBusy(false);
  }

  return (
    <>
      <Card>
        <EmptyState
          icon="lock-closed"
          title="Choose a PIN for this app"
          message="It locks what is saved on this phone, and opens it with no signal."
        />
      </Card>
      <PinBox label="New PIN" hint="6 to 12 digits" value={pin} onChangeText={typePin} error={errors.pin} />
      <PinBox
        label="PIN again"
        value={again}
        onChangeText={typeAgain}
        error={errors.again}
        onSubmitEditing={save}
      />
      <Notice tone="bad" message={errors.saving} />
      <Button label="Save PIN" busy={busy} onPress={save} />
      <Button kind="text" label="Sign out" onPress={() => endSession()} />
    </>
  );
}

interface EnterPinProps {
  onOpened: () => void;
  /** Ends the session, and erases all but the queue. */
  onGivenUp: () => Promise<void>;
}

export function EnterPin({ onOpened, onGivenUp }: EnterPinProps): ReactElement {
  const [pin, typePin] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  const [forgotten, setForgotten] = useState(false);

  async function unlock(): Promise<void> {
    if (busy) return;
    if (!pin) return setError('Enter your PIN');
    setBusy(true);
    const answer = await tryPin(pin).catch(() => null);
    setBusy(false);
    if (answer === 'opened') return onOpened();
    typePin('');
    if (!answer)
      return setError('The PIN could not be checked. Free some space on this phone, then try again.');
    if (answer.triesLeft > 0)
      return setError(`Wrong PIN. You are signed out after ${countOf(answer.triesLeft, 'more wrong PIN')}.`);
    await onGivenUp();
    toast.error('Too many wrong PINs. Sign in again. Cash that was not sent is still here.');
  }

  return (
    <>
      <Card>
        <EmptyState icon="lock-closed" title="Lending is locked" message="Enter your PIN to carry on." />
      </Card>
      <PinBox
        autoFocus
        label="PIN"
        value={pin}
        onChangeText={typePin}
        error={error}
        onSubmitEditing={unlock}
      />
      <Button label="Unlock" busy={busy} onPress={unlock} />
      {forgotten ? (
        <Notice
          message="Sign out, then sign in to choose a new PIN. That needs a connection. Cash that was not sent stays on this phone."
          action={{ label: 'Sign out', onPress: onGivenUp }}
        />
      ) : (
        <Button kind="text" label="Forgot PIN" onPress={() => setForgotten(true)} />
      )}
    </>
  );
}
