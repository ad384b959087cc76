import { CodeScreen } from '@/screens/auth/CodeScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    SignIn: undefined;
    Code: { challengeId: string };
    Branches: undefined;
    Staff: undefined;
    Audit: { entityId?: string } | undefined;
    Devices: undefined;
    ChangePassword: undefined;
  }
}

export const accessScreens: ScreenTable = {
  SignIn: { component: SignInScreen, path: 'sign-in', roles: 'public' },
  Code: { component: CodeScreen, path: 'sign-in/code', roles: 'public' },
};
