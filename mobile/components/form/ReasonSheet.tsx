import type { ReactElement, ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { Sheet, Text, toast } from '@/components/base';
import { type BodyOf, type FormRoute, type RouteFormOptions, useRouteForm } from '@/hooks/useRouteForm';
import { SaveButton } from './SaveButton';
import { TextField } from './TextField';

interface Props<R extends FormRoute> {
  route: R;
  /** What `useRouteForm` takes: `params`, `extra`, `onSaved`. */
  options: RouteFormOptions<R>;
  title: string;
  /** What will happen. */
  message?: string;
  label?: string;
  /** The body's field, where it is not `reason`. */
  name?: Path<BodyOf<R>>;
  action: string;
  danger?: boolean;
  /** The toast after saving. */
  done: string;
  onClose: () => void;
  /** The figures, above the field. */
  children?: ReactNode;
}

/** An action that needs a few words first. */
export function ReasonSheet<R extends FormRoute>(props: Props<R>): ReactElement {
  const { route, options, message, label = 'Reason', name = 'reason' as Path<BodyOf<R>>, onClose } = props;
  const form = useRouteForm(route, {
    ...options,
    onSaved: (reply, body) => {
      toast.success(props.done);
      onClose();
      return options.onSaved?.(reply, body);
    },
  });
  return (
    <Sheet title={props.title} unsaved={form.unsaved} busy={form.busy} onClose={onClose}>
      {message !== undefined && <Text tone="neutral">{message}</Text>}
      {props.children}
      <TextField control={form.control} name={name} label={label} multiline />
      <SaveButton form={form} label={props.action} tone={props.danger ? 'bad' : 'accent'} needsConnection />
    </Sheet>
  );
}
