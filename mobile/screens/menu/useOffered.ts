import { useContext } from 'react';
import { useMe } from '@/hooks/useSession';
import { OpenScreensContext } from '@/navigation/screen';
import type { MenuEntry } from './entries';

/** The entries whose screens this person may open, for what their lender uses. */
export function useOffered(entries: MenuEntry[]): MenuEntry[] {
  const me = useMe();
  const screens = useContext(OpenScreensContext);
  return entries.filter(({ to, when }) => to[0] in screens && (when?.(me) ?? true));
}
