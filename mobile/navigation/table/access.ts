import { ADMINS, EVERYONE, MANAGERS, STAFF } from '@lending/core';
import { AuditScreen } from '@/screens/audit/AuditScreen';
import { HistoryScreen } from '@/screens/audit/HistoryScreen';
import { ActivateScreen } from '@/screens/auth/ActivateScreen';
import { CodeScreen } from '@/screens/auth/CodeScreen';
import type { ChallengeParams } from '@/screens/auth/firstStep';
import { SetPasswordScreen } from '@/screens/auth/SetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { BranchesScreen } from '@/screens/branches/BranchesScreen';
import { BranchScreen, NewBranchScreen } from '@/screens/branches/BranchFormScreens';
import { AuthenticatorScreen } from '@/screens/security/AuthenticatorScreen';
import { ChangePasswordScreen } from '@/screens/security/ChangePasswordScreen';
import { ChangePhoneScreen } from '@/screens/security/ChangePhoneScreen';
import { DevicesScreen } from '@/screens/security/DevicesScreen';
import { SetupScreen } from '@/screens/setup/SetupScreen';
import { NewStaffScreen, StaffMemberScreen } from '@/screens/staff/StaffFormScreens';
import { StaffScreen } from '@/screens/staff/StaffScreen';
import { SystemScreen } from '@/screens/system/SystemScreen';
import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    SignIn: undefined;
    Code: ChallengeParams;
    Activate: undefined;
    SetPassword: ChallengeParams;
    Setup: { token?: string } | undefined;
    Branches: undefined;
    NewBranch: undefined;
    Branch: { id: string };
    Staff: undefined;
    NewStaff: undefined;
    StaffMember: { id: string };
    System: undefined;
    Audit: undefined;
    History: { entityId: string };
    Devices: undefined;
    Authenticator: undefined;
    ChangePassword: undefined;
    ChangePhone: undefined;
  }
}

export const accessScreens: ScreenTable = {
  SignIn: { component: SignInScreen, path: 'sign-in', roles: 'public' },
  Code: { component: CodeScreen, path: 'sign-in/code/:challengeId', roles: 'public' },
  Activate: { component: ActivateScreen, path: 'activate', roles: 'public' },
  SetPassword: { component: SetPasswordScreen, path: 'activate/password/:challengeId', roles: 'public' },
  Setup: { component: SetupScreen, path: 'setup', roles: 'public' },
  Branches: { component: BranchesScreen, path: 'branches', roles: MANAGERS },
  NewBranch: { component: NewBranchScreen, path: 'branches/new', roles: MANAGERS },
  Branch: { component: BranchScreen, path: 'branches/:id', roles: MANAGERS },
  Staff: { component: StaffScreen, path: 'staff', roles: MANAGERS },
  NewStaff: { component: NewStaffScreen, path: 'staff/new', roles: MANAGERS },
  StaffMember: { component: StaffMemberScreen, path: 'staff/:id', roles: MANAGERS },
  System: { component: SystemScreen, path: 'system', roles: ADMINS },
  Audit: { component: AuditScreen, path: 'audit', roles: MANAGERS },
  History: { component: HistoryScreen, path: 'history/:entityId', roles: STAFF },
  Devices: { component: DevicesScreen, path: 'devices', roles: EVERYONE },
  Authenticator: { component: AuthenticatorScreen, path: 'authenticator', roles: STAFF },
  ChangePassword: { component: ChangePasswordScreen, path: 'change-password', roles: EVERYONE },
  ChangePhone: { component: ChangePhoneScreen, path: 'change-phone', roles: EVERYONE },
};
