import { useRef, useState } from 'react';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import set from 'lodash/set';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { type Route, isOpenToAuditors } from '@lending/core';
import type { Failure, Outcome } from '@/services/failure';
import { type Reply, send, type SendInput } from '@/store/send';
import { useStoreState } from '@/store/store';
import { checkBody, type FieldMessages } from '@/utils/validation';
import { shownFields } from './useField';
import { useLeaveGuard } from './useLeaveGuard';
import { useSeen } from './useSeen';

export type FormRoute = Route & { body: z.ZodType };
export type BodyOf<R extends FormRoute> = Extract<z.input<R['body']>, FieldValues>;

export type RouteFormOptions<R extends FormRoute, Saved = Reply<R>> = Omit<SendInput<R>, 'body'> & {
  /** When these change, fields that the user has not touched follow. */
  defaults?: DefaultValues<BodyOf<R>>;
  /** Parts of the body that are not typed, such as the attempt's id. They win over the fields. */
  extra?: Partial<BodyOf<R>> | ((values: BodyOf<R>) => Partial<BodyOf<R>>);
  /** For a decision: the figures that it rests on. They are sent as they were when the form opened. */
  seen?: BodyOf<R> extends { seen?: infer Seen } ? Seen : never;
  /** Makes it an edit of this record: only what changed goes to this route, with what each field held before. */
  editing?: { route: FormRoute; params?: object; record: object };
  /** Rules that the schema cannot know, as a message for each field at fault. */
  check?: (values: BodyOf<R>) => Partial<FieldMessages> | undefined;
  /** Replaces or wraps the `plain` request, to ask first or to queue it. Null means that nothing was sent. */
  deliver?: (
    body: BodyOf<R>,
    plain: (body: BodyOf<R>) => Promise<Outcome<Reply<R>>>,
  ) => Promise<Outcome<Saved> | null>;
  onSaved?: (reply: Saved, body: BodyOf<R>) => unknown;
  /** Return true where the screen shows the failure in its own way. */
  onFailure?: (failure: Failure, body: BodyOf<R>) => boolean | void;
  /** False for forms that cost nothing to type again. */
  askBeforeLeaving?: boolean;
};

export interface FormStatus {
  submit: () => Promise<void>;
  busy: boolean;
  unsaved: boolean;
  /** A read-only manager may not send it. */
  forbidden?: boolean;
  /** What went wrong, where it belongs to no field on the screen. */
  problem: string | undefined;
  failure: Failure | undefined;
}

export type RouteForm<V extends FieldValues> = UseFormReturn<V> & FormStatus & { justSaved: () => boolean };

/** On a longer form the field at fault may be scrolled out of sight. */
const FIELDS_IN_VIEW = 3;
const CHANGED_MEANWHILE = 'Someone changed this while you were editing. This is what it holds now.';

/** The same as `useRouteForm`, for use outside any screen. */
export function useUnguardedForm<R extends FormRoute, Saved = Reply<R>>(
  route: R,
  options: RouteFormOptions<R, Saved>,
): RouteForm<BodyOf<R>> {
  type Values = BodyOf<R>;
  const {
    defaults,
    extra,
    seen: figures,
    editing,
    check,
    deliver,
    onSaved,
    onFailure,
    askBeforeLeaving: _,
    ...input
  } = options;
  const [failure, setFailure] = useState<Failure>();
  const [problem, setProblem] = useState<string>();
  const forbidden = useStoreState(({ session }) => session.me?.readOnly) && !isOpenToAuditors(route);
  const submitting = useRef(false);
  const saved = useRef(false);

  function examine(values: Values): { body: Values; messages: FieldMessages } {
    const whole = { ...values, ...(typeof extra === 'function' ? extra(values) : extra) };
    const { body, messages } = checkBody(route.body, whole);
    for (const [name, message] of Object.entries(check?.(whole) ?? {}))
      if (message) messages[name] ??= message;
    // What an imported record never had does not stand in the way of other edits.
    for (const [name, stored] of Object.entries(editing?.record ?? {}))
      if (stored === '' && (whole as FieldValues)[name] === '') delete messages[name];
    return { body: body as Values, messages };
  }

  const form = useForm<Values>({
    defaultValues: defaults,
    values: defaults as Values | undefined,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
    resolver: (values) => {
      const errors: FieldErrors<Values> = {};
      const faults = Object.entries(examine(values).messages);
      for (const [name, message] of faults) set(errors, name, { type: 'schema', message });
      return faults.length > 0 ? { values: {}, errors } : { values, errors: {} };
    },
  });

  const { isSubmitting, dirtyFields, errors } = form.formState;
  const seen = useSeen(
    editing?.record ?? (figures as object | undefined),
    editing && Object.keys(dirtyFields),
  );

  const isShown = (name: string): boolean => shownFields(form.control).has(name);

  function summarize(messages: FieldMessages): string | undefined {
    const hidden = Object.keys(messages).find((name) => !isShown(name));
    if (hidden) return messages[hidden];
    return shownFields(form.control).size > FIELDS_IN_VIEW ? 'Check the fields marked in red.' : undefined;
  }

  /** Puts what someone else saved in place of what was typed over it. */
  function takeChanges(current: Record<string, unknown>): FieldMessages {
    seen.accept(current);
    const shown = editing ? pickBy(current, (_, name) => isShown(name)) : {};
    for (const name of Object.keys(shown)) form.resetField(name as Path<Values>);
    return mapValues(shown, () => CHANGED_MEANWHILE);
  }

  function showFailure(fault: Failure): void {
    const fields =
      (fault.kind === 'refusal' && (fault.current ? takeChanges(fault.current) : fault.fields)) || {};
    Object.keys(fields)
      .filter(isShown)
      .forEach((name, index) =>
        form.setError(name as Path<Values>, { message: fields[name] }, { shouldFocus: index === 0 }),
      );
    setProblem(Object.keys(fields).length > 0 ? summarize(fields) : fault.message);
  }

  function sendPlainly(body: Values): Promise<Outcome<Reply<R>>> {
    if (!editing) return send(route, { ...input, body } as unknown as SendInput<R>);
    const stored = [defaults, editing.record] as (FieldValues | undefined)[];
    const edits = pickBy(body, (value, name) => !stored.some((values) => isEqual(value, values?.[name])));
    const request = {
      params: editing.params,
      body: { ...edits, seen: pick(seen.values(), Object.keys(edits)) },
    };
    return send(editing.route as R, request as unknown as SendInput<R>);
  }

  async function save(values: Values): Promise<void> {
    const body = { ...examine(values).body, ...(figures ? { seen: seen.values() } : {}) };
    const outcome = deliver
      ? await deliver(body, sendPlainly)
      : ((await sendPlainly(body)) as Outcome<Saved>);
    if (!outcome) return;
    if (!outcome.ok) {
      setFailure(outcome.failure);
      if (!onFailure?.(outcome.failure, body)) showFailure(outcome.failure);
      return;
    }
    saved.current = true;
    form.reset(form.getValues(), { keepDirtyValues: false });
    await onSaved?.(outcome.reply, body);
  }

  async function submit(): Promise<void> {
    if (submitting.current || forbidden) return;
    submitting.current = true;
    setFailure(undefined);
    setProblem(undefined);
    try {
      await form.handleSubmit(save, () => setProblem(summarize(examine(form.getValues()).messages)))();
    } finally {
      submitting.current = false;
      saved.current = false;
    }
  }

  return {
    ...form,
    submit,
    busy: isSubmitting,
    forbidden,
    unsaved: Object.keys(dirtyFields).length > 0,
    problem: failure || Object.keys(errors).length > 0 ? problem : undefined,
    failure,
    justSaved: () => saved.current,
  };
}

/** A form that is checked by its route's own schema, sends itself and shows the server's answer. */
export function useRouteForm<R extends FormRoute, Saved = Reply<R>>(
  route: R,
  options: RouteFormOptions<R, Saved>,
): RouteForm<BodyOf<R>> {
  const form = useUnguardedForm(route, options);
  useLeaveGuard((form.unsaved || form.busy) && options.askBeforeLeaving !== false, form);
  return form;
}
