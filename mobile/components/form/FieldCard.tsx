import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Card, Stack, Text } from '@/components/base';
import { InSheetContext } from '@/components/base/inSheet';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, corners, space, tones } from '@/theme';

export interface FieldProps<V extends FieldValues> {
  control: Control<V>;
  name: FieldPath<V>;
  label: string;
  hint?: string;
  disabled?: boolean;
}

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldCard({ label, hint, error, children }: Props): ReactElement {
  useAnnouncement(error);
  const content = (
    <>
      {label !== undefined && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="caption" tone="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="meta">{hint}</Text> : null}
    </>
  );
  return useContext(InSheetContext) ? <Stack gap="sm">{content}</Stack> : <Card compact>{content}</Card>;
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corners.field,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: tones.bad.ink },
  disabled: { backgroundColor: colors.inset, borderColor: colors.border },
});
