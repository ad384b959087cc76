import { STAFF } from '@lending/core';
import { QueueScreen } from '@/screens/offline/QueueScreen';
import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    Queue: undefined;
  }
}

export const offlineScreens: ScreenTable = {
  Queue: { component: QueueScreen, path: 'queue', roles: STAFF },
};
