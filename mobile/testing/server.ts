import { AxiosError } from 'axios';
import { REFUSAL_STATUS } from '@lending/core';
import { http } from '@/services/http';

export function refusal(code, message, details = {}) {
  return { httpStatus: REFUSAL_STATUS[code], code, message, ...details };
}

export function unreachable() {
  throw new AxiosError('Network Error', 'ERR_NETWORK');
}

export function timedOut() {
  throw new AxiosError('timeout exceeded', 'ECONNABORTED');
}

/**
 * Answers the app's requests in place of the network. `replies` maps "GET /path" to a reply, or to a
 * function of the request, and may be changed during a test. Any other path is unreachable.
 */
export function scriptServer(replies) {
  const requests = [];
  http.defaults.adapter = async (config) => {
    const request = {
      line: `${config.method.toUpperCase()} ${config.url}`,
      query: config.params,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
      timeout: config.timeout,
    };
    requests.push(request);
    const script = replies[request.line] ?? unreachable;
    const reply = typeof script === 'function' ? await script(request) : script;
    const { httpStatus: status = 200, ...rest } = reply;
    const response = { status, data: typeof reply === 'string' ? reply : rest, headers: {}, config };
    if (status >= 400) throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, response);
    return response;
  };
  return { replies, sent: (line) => requests.filter((request) => request.line === line) };
}
