import type { Parsed } from '@lending/core';

const ADDRESS = /^(?:(https?):\/\/)?((?:[a-z0-9.-]+|\[[0-9a-f:]+\])(?::\d{1,5})?)(\/[^\s?#]*)?(?:[?#]\S*)?$/i;

/** Takes a bare name, or a link copied from the web app. */
export function readServerAddress(typed: string, { allowHttp }: { allowHttp: boolean }): Parsed<string> {
  const [, scheme = 'https', host, path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!host) return { ok: false, message: 'Enter an address like loans.example.com' };
  if (scheme.toLowerCase() === 'http' && !allowHttp) {
    return { ok: false, message: 'This address is not secure. Ask for the one that starts with https://' };
  }
  return { ok: true, value: `${scheme}://${host}`.toLowerCase() + path.replace(/(\/app(\/.*)?|\/)$/, '') };
}
