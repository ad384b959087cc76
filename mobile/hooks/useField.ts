import { useEffect } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerReturn,
} from 'react-hook-form';

/** A name is listed once for each component that shows it. */
const namesByForm = new WeakMap<object, string[]>();

export function shownFields<V extends FieldValues>(control: Control<V>): Set<string> {
  return new Set(namesByForm.get(control));
}

/** `useController` that also tells the form that this field is on the screen, so its errors have a place. */
export function useField<V extends FieldValues, N extends FieldPath<V>>({
  control,
  name,
}: {
  control: Control<V>;
  name: N;
}): UseControllerReturn<V, N> {
  useEffect(() => {
    const names = namesByForm.get(control) ?? [];
    namesByForm.set(control, names);
    names.push(name);
    return () => void names.splice(names.indexOf(name), 1);
  }, [control, name]);
  return useController({ control, name });
}
