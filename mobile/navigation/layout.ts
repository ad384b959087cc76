import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import type { LinkingOptions, NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import { hasRole, type Role } from '@lending/core';
import type { IconName } from '@/components/base';
import { type OpenScreens, type ScreenName, type ScreenTable, TABS } from './screen';

interface Tab {
  label: string;
  icon: IconName;
}

/** In the order of the tab bar. Each role gets the ones that it may open. */
const TAB_BAR: Partial<Record<ScreenName, Tab>> = {
  StaffHome: { label: 'Home', icon: 'home' },
  Clients: { label: 'Clients', icon: 'people' },
  Add: { label: 'Add', icon: 'add-circle' },
  Accounts: { label: 'Accounts', icon: 'list' },
  More: { label: 'More', icon: 'menu' },
  CustomerHome: { label: 'Home', icon: 'home' },
  Payments: { label: 'Payments', icon: 'list' },
  Withdrawals: { label: 'Withdrawals', icon: 'wallet' },
  Profile: { label: 'Profile', icon: 'person-circle' },
};

interface Screen {
  name: ScreenName;
  path: string;
  component: ComponentType;
}

export interface Layout {
  tabs: (Screen & Tab)[];
  stack: Screen[];
  open: OpenScreens;
  linking: LinkingOptions<{ [TABS]: NavigatorScreenParams<ParamListBase>; SignIn: undefined }>;
}

function pathsOf(screens: Screen[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

/** Another role's screens are left out of the navigator and its links, so nothing can reach them. */
export function layoutFor(table: ScreenTable, role: Role | undefined): Layout {
  const screens = Object.entries(table)
    .filter(([, { roles }]) => (roles === 'public' ? !role : role && hasRole(role, roles)))
    .map(([name, { path, component }]) => ({ name, path, component }) as Screen);
  const tabs = Object.entries(TAB_BAR).flatMap(([name, tab]) =>
    screens.filter((screen) => screen.name === name).map((screen) => ({ ...screen, ...tab })),
  );
  const stack = screens.filter(({ name }) => !TAB_BAR[name]);
  return {
    tabs,
    stack,
    open: Object.fromEntries(screens.map(({ name }) => [name, { tab: name in TAB_BAR }])),
    linking: {
      prefixes: ['lending://'],
      config: {
        path: Platform.OS === 'web' ? 'app' : undefined,
        initialRouteName: role ? TABS : 'SignIn',
        screens: { ...(role && { [TABS]: { screens: pathsOf(tabs) } }), ...pathsOf(stack) },
      },
    },
  };
}
