import { type AxiosRequestConfig, create, isAxiosError } from 'axios';
import { APP_VERSION_HEADER, type RefusalBody, type Route } from '@lending/core';
import manifest from '../package.json';
import type { Failure, Outcome } from './failure';
import { formOf } from './multipart';
import type { Upload } from './upload';

export const TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 10 * 60_000;

export interface CallInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  file?: Upload;
  onProgress?: (share: number) => void;
}

export interface Call extends CallInput {
  method: Route['method'];
  path: string;
  /** The reply is a file, not JSON. */
  binary?: boolean;
}

export const connection: { address: string; token: string | null } = { address: '', token: null };

export const http = create({ timeout: TIMEOUT_MS, headers: { [APP_VERSION_HEADER]: manifest.version } });

http.interceptors.request.use(
  (config) => {
    config.baseURL = connection.address;
    if (connection.token) config.headers.setAuthorization(`Bearer ${connection.token}`);
    return config;
  },
  null,
  // A request carries the token of whoever made it, even if they sign out in the same instant.
  { synchronous: true },
);

export function callOf(route: Route, input: CallInput = {}): Call {
  const params = (input.params ?? {}) as Record<string, string>;
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  return { ...input, method: route.method, path, binary: typeof route.reply === 'string' };
}

export async function exchange(call: Call): Promise<Outcome<unknown>> {
  const config: AxiosRequestConfig = {
    method: call.method,
    url: call.path,
    params: call.query,
    data: call.body ?? (call.method === 'GET' || call.method === 'DELETE' ? undefined : {}),
    responseType: call.binary ? 'arraybuffer' : 'json',
  };
  // A whole book takes minutes to arrive on a slow line.
  if (call.path.startsWith('/exports/')) config.timeout = FILE_TIMEOUT_MS;
  if (call.file) {
    const form = await formOf(call.file);
    for (const [name, value] of Object.entries(call.file.fields ?? {})) form.append(name, value);
    config.data = form;
    config.headers = { 'Content-Type': 'multipart/form-data' };
    config.timeout = FILE_TIMEOUT_MS;
    config.onUploadProgress = ({ progress }) => call.onProgress?.(progress ?? 0);
  }
  try {
    const { data } = await http.request<unknown>(config);
    // A Wi-Fi sign-in page answers 200 too, and must not pass for a stored payment.
    if (!call.binary && typeof data === 'string' && data !== '') return { ok: false, failure: UNREACHABLE };
    return { ok: true, reply: data };
  } catch (error) {
    return { ok: false, failure: failureOf(error) };
  }
}

export const UNREACHABLE: Failure = {
  kind: 'network',
  message: 'No connection. Check your signal and try again.',
};
const TIMED_OUT: Failure = { kind: 'timeout', message: 'The server took too long to answer. Try again.' };

function failureOf(error: unknown): Failure {
  if (!isAxiosError(error)) throw error;
  if (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT') return TIMED_OUT;
  const body = refusalIn(error.response?.data);
  // An answer that is not our server's own comes from something in between.
  return body && error.response ? { ...body, kind: 'refusal', status: error.response.status } : UNREACHABLE;
}

function refusalIn(data: unknown): RefusalBody | null {
  if (data instanceof ArrayBuffer) {
    try {
      return refusalIn(JSON.parse(new TextDecoder().decode(data)));
    } catch {
      return null;
    }
  }
  return data instanceof Object && 'code' in data && 'message' in data ? (data as RefusalBody) : null;
}
