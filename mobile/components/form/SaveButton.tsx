import type { ReactElement } from 'react';
import { READ_ONLY_NOTE } from '@lending/core';
import { Button, Notice, Stack } from '@/components/base';
import type { ButtonProps } from '@/components/base/Button';
import type { FormStatus } from '@/hooks/useRouteForm';

/** The form's button, under whatever went wrong that belongs to no field. */
export function SaveButton({
  form,
  ...button
}: { form: FormStatus } & Omit<ButtonProps, 'onPress'>): ReactElement {
  if (form.forbidden) return <Notice tone="accent" message={READ_ONLY_NOTE} />;
  return (
    <Stack gap="sm">
      <Notice tone="bad" message={form.problem} />
      <Button busy={form.busy} onPress={form.submit} {...button} />
    </Stack>
  );
}
