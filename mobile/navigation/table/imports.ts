import { ADMINS } from '@lending/core';
import { ImportScreen } from '@/screens/imports/ImportScreen';
import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    Import: undefined;
  }
}

export const importsScreens: ScreenTable = {
  Import: { component: ImportScreen, path: 'import', roles: ADMINS },
};
