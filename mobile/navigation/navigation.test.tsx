import { screen } from '@testing-library/react-native';
import { CUSTOMERS, EVERYONE, MANAGERS, STAFF } from '@lending/core';
import { Page } from '@/components/base';
import { MoreScreen } from '@/screens/menu/MoreScreen';
import { openApp, press } from '@/testing/app';
import { layoutFor } from './layout';
import { screenTable } from './table';

function titled(title) {
  return function Titled() {
    return <Page title={title} />;
  };
}

const table = {
  SignIn: { component: titled('Sign in'), path: 'sign-in', roles: 'public' },
  StaffHome: { component: titled('Staff home'), path: 'home', roles: STAFF },
  CustomerHome: { component: titled('Customer home'), path: 'home', roles: CUSTOMERS },
  More: { component: MoreScreen, path: 'more', roles: STAFF },
  Reports: { component: titled('The reports'), path: 'reports', roles: MANAGERS },
};

test.each([
  [null, 'Sign in'],
  ['customer', 'Customer home'],
  ['officer', 'Staff home'],
  ['manager', 'The reports'],
])("a link to a managers' screen takes %s to %s", async (role, title) => {
  await openApp({ table, role, link: 'reports' });
  expect(await screen.findByRole('heading', { name: title })).toBeVisible();
});

test('a link has a way back to Home', async () => {
  await openApp({ table, role: 'admin', link: 'reports' });
  await press('Back');
  expect(screen.getByRole('heading', { name: 'Staff home' })).toBeVisible();
});

test.each([
  ['officer', 0],
  ['manager', 1],
])('the menu offers %s only their own screens', async (role, count) => {
  await openApp({ table, role, link: 'more' });
  expect(await screen.findByText('Grace Namuli')).toBeVisible();
  expect(screen.queryAllByRole('button', { name: 'Reports' })).toHaveLength(count);
});

test.each([undefined, ...EVERYONE])('no two screens of %s share a path', (role) => {
  const { tabs, stack } = layoutFor(screenTable, role);
  const paths = [...tabs, ...stack].map(({ path }) => path.replace(/:\w+/g, ':'));
  expect(paths).toEqual([...new Set(paths)]);
});
