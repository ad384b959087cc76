import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    Queue: undefined;
  }
}

export const offlineScreens: ScreenTable = {};
