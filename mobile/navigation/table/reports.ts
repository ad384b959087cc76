import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    StaffHome: undefined;
    Reports: undefined;
    Organization: undefined;
  }
}

export const reportsScreens: ScreenTable = {};
