import { ADMINS, EVERYONE, STAFF } from '@lending/core';
import { AgreementScreen } from '@/screens/papers/AgreementScreen';
import { AttachmentsScreen } from '@/screens/papers/AttachmentsScreen';
import { ClearanceScreen } from '@/screens/papers/ClearanceScreen';
import { WordingScreen } from '@/screens/papers/WordingScreen';
import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    Agreement: { applicationId: string };
    Attachments: { applicationId: string };
    Clearance: { accountId: string };
    Wording: undefined;
  }
}

export const papersScreens: ScreenTable = {
  Agreement: { component: AgreementScreen, path: 'agreements/:applicationId', roles: EVERYONE },
  Attachments: { component: AttachmentsScreen, path: 'applications/:applicationId/photos', roles: STAFF },
  Clearance: { component: ClearanceScreen, path: 'clearances/:accountId', roles: EVERYONE },
  Wording: { component: WordingScreen, path: 'agreement-wording', roles: ADMINS },
};
