/// <reference types="vite/client" />
import type { Json } from './api';
import type { Attempt, Expectations } from './attempts';

const subjects = import.meta.glob<(r: Json) => Expectations>('./routes/*.ts', {
  eager: true,
  import: 'default',
});

/** What each route must allow, and valid calls to it. `r` holds the records of `makeEveryRecord`. */
export function expectationsFor(r: Json): Expectations {
  return Object.assign({}, ...Object.values(subjects).map((subject) => subject(r)));
}

export async function urlOf(path: string, { id, query }: Attempt): Promise<string> {
  const value = typeof id === 'function' ? await id() : id;
  return `${path
    .replace(':id', encodeURIComponent(value ?? ''))
    .replace(':pot', 'savings')
    .replace(':secret', 'wrong')}?${new URLSearchParams(query)}`;
}
