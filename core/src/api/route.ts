import type { z } from 'zod';
import type { Role } from '../roles';

/** One HTTP route. The server's validation, the OpenAPI document and the app's calls all come from it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  roles: readonly Role[] | 'public';
  /** Needs the password to have been entered recently. */
  sensitive?: true;
  /** Not a GET, but only reads. */
  changesNothing?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** For a body that may be larger than usual. */
  bodyLimitKb?: number;
  /** The body is a multipart form with one `file`. */
  upload?: true;
  /** The JSON reply, or the media type of a file. */
  reply: z.ZodType | string;
}

export function route<const R extends Route>(definition: R): R {
  return definition;
}

export const READ_ONLY_NOTE = 'Your access is read-only, so you cannot change anything';

/** A read-only manager may read, and look after their own signing in. */
export function isOpenToAuditors({ method, path, changesNothing }: Route): boolean {
  return method === 'GET' || changesNothing === true || path.startsWith('/auth/');
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };

/** What a handler receives, once validated. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };

export type RouteReply<R extends Route> = R['reply'] extends z.ZodType ? z.output<R['reply']> : unknown;
