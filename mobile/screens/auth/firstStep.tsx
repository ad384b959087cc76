import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Challenge } from '@lending/core';
import { type FieldProps, TextField } from '@/components/form';

export interface ChallengeParams {
  challengeId: string;
  phoneEnd: string;
  who: 'staff' | 'customer';
  by?: 'authenticator';
}

export function challengeParams({
  challengeId,
  phoneEnd,
  forStaff,
  byAuthenticator,
}: Challenge): ChallengeParams {
  return {
    challengeId,
    phoneEnd,
    who: forStaff ? 'staff' : 'customer',
    ...(byAuthenticator && { by: 'authenticator' }),
  };
}

export function IdentifierField<V extends FieldValues>({
  onSubmit,
  ...field
}: Pick<FieldProps<V>, 'control' | 'name'> & { onSubmit: () => void }): ReactElement {
  return (
    <TextField
      {...field}
      label="Phone number or e-mail"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      returnKeyType="next"
      onSubmitEditing={onSubmit}
    />
  );
}
