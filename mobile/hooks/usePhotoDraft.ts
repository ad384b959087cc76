import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useRoute } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';
import { keepPhotoDraft, readPhotoDraft, removePhotoDraft } from '@/services/photoDraft';
import { type Destination, useGo } from './useGo';

/** Opens the form that the app was killed behind, if there is one. */
export function useReturnToDraft(): void {
  const go = useGo();
  const open = useEffectEvent(go.open);
  useEffect(() => {
    void readPhotoDraft().then((draft) => draft && open(...([draft.screen, draft.params] as Destination)));
  }, []);
}

/**
 * Returns a way to keep what was typed while the camera is open. A form that finds its draft fills itself in,
 * and calls `onRecovered`.
 */
export function usePhotoDraft<V extends FieldValues>(
  form: UseFormReturn<V>,
  onRecovered: () => unknown,
): <T>(whileAway: () => Promise<T>) => Promise<T> {
  const { name: screen, params } = useRoute();
  const recover = useEffectEvent(async () => {
    const draft = await readPhotoDraft();
    if (draft?.screen !== screen || !isEqual(draft.params, params)) return;
    await removePhotoDraft();
    for (const [name, value] of Object.entries(draft.typed))
      form.setValue(name as Path<V>, value as PathValue<V, Path<V>>, { shouldDirty: true });
    onRecovered();
  });
  useEffect(() => void recover(), []);

  return async (whileAway) => {
    if (Platform.OS !== 'android') return whileAway();
    const typed = pick(form.getValues(), Object.keys(form.formState.dirtyFields));
    await keepPhotoDraft({ screen, params, typed });
    return whileAway().finally(removePhotoDraft);
  };
}
