import { z } from 'zod';

const PRIVATE_HOST = /^([^.:]+|\[::1\]|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

export const USE_HTTPS = 'Use https. Plain http is for this machine or a private network only';

/** Whether secrets sent to this address would cross the internet in clear. */
export function isExposed(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  return protocol === 'http:' && !PRIVATE_HOST.test(hostname);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    // The parser's own message quotes the text around the fault, which may be a secret.
    const [, position] = /at position (\d+)/.exec(String(error)) ?? [];
    const where = position ? ` near line ${text.slice(0, Number(position)).split('\n').length}` : '';
    throw new Error(`The file is not valid JSON${where}. Check its quotes, commas and brackets.`);
  }
}

/** Reads an operator's JSON file, or throws with every fault listed under `heading`. */
export function parseSettings<T>(text: string, schema: z.ZodType<T>, heading: string): T {
  const result = schema.safeParse(parseJson(text), {
    error: ({ input }) => (input === undefined ? 'This is required' : undefined),
  });
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    ({ path, message }) => `  ${z.core.toDotPath(path) || 'the file'}: ${message}`,
  );
  throw new Error([heading, ...faults].join('\n'));
}
