import { type ComponentType, createContext } from 'react';
import type { Role } from '@lending/core';

/** Each file in `table/` adds its screens' params. They travel in the URL, so they are all strings. */
export interface ScreenParams {
  Add: undefined;
  More: undefined;
}

export type ScreenName = keyof ScreenParams;

export interface ScreenProps<N extends ScreenName> {
  /** `params` is undefined where a screen was opened without any. */
  route: { params: ScreenParams[N] };
}

export interface ScreenEntry<N extends ScreenName> {
  component: ComponentType<ScreenProps<N>>;
  /** Under /app/, with `:name` for a param. Other params go in the query string. */
  path: string;
  /** `public` screens exist only while nobody is signed in. */
  roles: readonly Role[] | 'public';
}

export type ScreenTable = { [N in ScreenName]?: ScreenEntry<N> };

/** The stack's first screen, which holds the tabs. */
export const TABS = 'Tabs';

export type OpenScreens = Partial<Record<ScreenName, { tab: boolean }>>;

/** The screens that the present user may open. */
export const OpenScreensContext = createContext<OpenScreens>({});
