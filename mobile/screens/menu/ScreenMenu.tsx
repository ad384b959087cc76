import type { ReactElement } from 'react';
import { Menu } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import type { MenuEntry } from './entries';

export function ScreenMenu({ entries }: { entries: MenuEntry[] }): ReactElement {
  const go = useGo();
  const items = entries
    .filter(({ to }) => go.canOpen(to[0]))
    .map(({ to, ...entry }) => ({ ...entry, onPress: () => go.open(...to) }));
  return <Menu items={items} />;
}
