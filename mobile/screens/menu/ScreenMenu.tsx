import type { ReactElement } from 'react';
import { Menu, Text } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import type { MenuEntry } from './entries';
import { useOffered } from './useOffered';

export function ScreenMenu({
  heading,
  entries,
}: {
  heading?: string;
  entries: MenuEntry[];
}): ReactElement | null {
  const go = useGo();
  const items = useOffered(entries).map(({ to, when: _, ...entry }) => ({
    ...entry,
    onPress: () => go.open(...to),
  }));
  if (items.length === 0) return null;
  return (
    <>
      {heading && (
        <Text role="heading" aria-level={2} variant="label">
          {heading}
        </Text>
      )}
      <Menu items={items} />
    </>
  );
}
