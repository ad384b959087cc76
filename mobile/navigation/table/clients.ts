import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    Clients: { branchId?: string } | undefined;
    Client: { id: string };
    NewClient: undefined;
    EditClient: { id: string };
    Applications: { status?: string } | undefined;
    Application: { id: string };
    NewApplication: { clientId?: string } | undefined;
    CollateralList: { clientId?: string } | undefined;
    Collateral: { id: string };
    NewCollateral: { clientId: string };
    Checks: { clientId: string };
    Plan: undefined;
  }
}

export const clientsScreens: ScreenTable = {};
