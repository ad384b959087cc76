import { useEffect, useRef } from 'react';
import pick from 'lodash/pick';

type Values = Record<string, unknown>;

interface Seen {
  values: () => Values | undefined;
  /** The person has been told that these changed. */
  accept: (current: Values) => void;
}

/**
 * What a person was shown, while the record behind their form goes on refreshing. Only the fields in `held` stay
 * as they were. Without it, all of them stay as they were when the form opened.
 */
export function useSeen(record: object | undefined, held?: string[]): Seen {
  const seen = useRef<Values>(undefined);
  useEffect(() => {
    if (record) seen.current = { ...record, ...(held ? pick(seen.current, held) : seen.current) };
  });
  return {
    values: () => seen.current,
    accept: (current) => void (seen.current = { ...seen.current, ...current }),
  };
}
