import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    Import: undefined;
  }
}

export const importsScreens: ScreenTable = {};
