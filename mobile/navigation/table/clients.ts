import { ADMINS, MANAGERS, STAFF } from '@lending/core';
import { EditApplicationScreen, NewApplicationScreen } from '@/screens/applications/ApplicationFormScreen';
import { ApplicationScreen } from '@/screens/applications/ApplicationScreen';
import { ApplicationsScreen } from '@/screens/applications/ApplicationsScreen';
import { ChecksScreen } from '@/screens/checks/ChecksScreen';
import { ClientAccountsScreen } from '@/screens/clients/ClientAccountsScreen';
import { EditClientScreen, NewClientScreen } from '@/screens/clients/ClientFormScreen';
import { ClientScreen } from '@/screens/clients/ClientScreen';
import { ClientsScreen } from '@/screens/clients/ClientsScreen';
import { RepeatedIdsScreen } from '@/screens/clients/RepeatedIdsScreen';
import { EditCollateralScreen, NewCollateralScreen } from '@/screens/collateral/CollateralFormScreen';
import { CollateralListScreen } from '@/screens/collateral/CollateralListScreen';
import { CollateralScreen } from '@/screens/collateral/CollateralScreen';
import { BilledChecksScreen } from '@/screens/plan/BilledChecksScreen';
import { PlanScreen } from '@/screens/plan/PlanScreen';
import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    Clients: { branchId?: string } | undefined;
    NewClient: { then?: 'NewApplication' | 'NewCollateral' } | undefined;
    RepeatedIds: undefined;
    Client: { id: string };
    EditClient: { id: string };
    ClientAccounts: { clientId: string };
    Checks: { clientId: string };
    Applications: { status?: string; clientId?: string; branchId?: string } | undefined;
    NewApplication: { clientId?: string; settles?: string } | undefined;
    Application: { id: string };
    EditApplication: { id: string };
    CollateralList: { clientId?: string } | undefined;
    NewCollateral: { clientId?: string; itemId?: string } | undefined;
    Collateral: { id: string };
    EditCollateral: { id: string };
    Plan: undefined;
    BilledChecks: undefined;
  }
}

export const clientsScreens: ScreenTable = {
  Clients: { component: ClientsScreen, path: 'clients', roles: STAFF },
  NewClient: { component: NewClientScreen, path: 'new-client', roles: STAFF },
  RepeatedIds: { component: RepeatedIdsScreen, path: 'repeated-ids', roles: MANAGERS },
  Client: { component: ClientScreen, path: 'clients/:id', roles: STAFF },
  EditClient: { component: EditClientScreen, path: 'clients/:id/edit', roles: STAFF },
  ClientAccounts: { component: ClientAccountsScreen, path: 'clients/:clientId/accounts', roles: STAFF },
  Checks: { component: ChecksScreen, path: 'clients/:clientId/checks', roles: STAFF },
  Applications: { component: ApplicationsScreen, path: 'applications', roles: STAFF },
  NewApplication: { component: NewApplicationScreen, path: 'new-application', roles: STAFF },
  Application: { component: ApplicationScreen, path: 'applications/:id', roles: STAFF },
  EditApplication: { component: EditApplicationScreen, path: 'applications/:id/edit', roles: STAFF },
  CollateralList: { component: CollateralListScreen, path: 'collateral', roles: STAFF },
  NewCollateral: { component: NewCollateralScreen, path: 'new-collateral', roles: STAFF },
  Collateral: { component: CollateralScreen, path: 'collateral/:id', roles: STAFF },
  EditCollateral: { component: EditCollateralScreen, path: 'collateral/:id/edit', roles: STAFF },
  Plan: { component: PlanScreen, path: 'plan', roles: MANAGERS },
  BilledChecks: { component: BilledChecksScreen, path: 'plan/checks', roles: ADMINS },
};
