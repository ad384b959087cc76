import { type ReactElement, useState } from 'react';
import { Notice } from '@/components/base';
import { type Failure, isInDoubt } from '@/services/failure';

/** For a form that sets a password and can be used once. After a lost reply it stays, whatever a retry is told. */
export function MaybeSaved(props: { failure: Failure | undefined; onSignIn: () => void }): ReactElement {
  const [inDoubt, setInDoubt] = useState(false);
  if (!inDoubt && isInDoubt(props.failure)) setInDoubt(true);
  return (
    <Notice
      title="It may be saved"
      message={inDoubt ? 'The answer did not arrive. Try signing in with the password that you chose.' : null}
      action={{ label: 'Go to sign in', onPress: props.onSignIn }}
    />
  );
}
