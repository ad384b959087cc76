import type { ReactElement } from 'react';
import { EntryCard, Page } from '@/components/base';
import { SignOutButton } from '@/components/session/SignOutButton';
import { useMe } from '@/hooks/useSession';
import { ROLE_LABELS } from '@/utils/roles';
import { MORE_SECTIONS } from './entries';
import { ScreenMenu } from './ScreenMenu';

export function MoreScreen(): ReactElement {
  const me = useMe();
  return (
    <Page title="More">
      <EntryCard title={me.name} note={`${ROLE_LABELS[me.role]} • ${me.organization.name}`} discTone="dark" />
      {MORE_SECTIONS.map((section) => (
        <ScreenMenu key={section.heading} {...section} />
      ))}
      <SignOutButton />
    </Page>
  );
}
