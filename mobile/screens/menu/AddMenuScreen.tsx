import type { ReactElement } from 'react';
import { Page } from '@/components/base';
import { ADD_ENTRIES } from './entries';
import { ScreenMenu } from './ScreenMenu';

export function AddMenuScreen(): ReactElement {
  return (
    <Page title="Add">
      <ScreenMenu entries={ADD_ENTRIES} />
    </Page>
  );
}
