import { MANAGERS } from '@lending/core';
import { MemberReturnScreen } from '@/screens/member-returns/MemberReturnScreen';
import { MemberReturnsScreen } from '@/screens/member-returns/MemberReturnsScreen';
import { NewMemberReturnScreen } from '@/screens/member-returns/NewMemberReturnScreen';
import { ShareOutScreen } from '@/screens/member-returns/ShareOutScreen';
import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    MemberReturns: undefined;
    NewMemberReturn: undefined;
    MemberReturn: { id: string };
    ShareOut: { id: string };
  }
}

export const memberReturnScreens: ScreenTable = {
  MemberReturns: { component: MemberReturnsScreen, path: 'returns', roles: MANAGERS },
  NewMemberReturn: { component: NewMemberReturnScreen, path: 'new-return', roles: MANAGERS },
  MemberReturn: { component: MemberReturnScreen, path: 'returns/:id', roles: MANAGERS },
  ShareOut: { component: ShareOutScreen, path: 'returns/:id/share-out', roles: MANAGERS },
};
