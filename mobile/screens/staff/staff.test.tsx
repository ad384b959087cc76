import { screen } from '@testing-library/react-native';
import { meAs, openApp, press } from '@/testing/app';
import { refusal } from '@/testing/server';

test("a lender's only branch is chosen for a new officer", async () => {
  await openApp({
    role: 'admin',
    link: 'staff',
    replies: {
      'GET /home': refusal('unavailable', 'Not part of this test'),
      'GET /staff': { items: [meAs('admin', { active: true, hasPassword: true })], nextCursor: null },
      'GET /branches': { items: [{ id: 'branch-1', name: 'Kampala', active: true }], nextCursor: null },
    },
  });
  await press('Add staff member');
  expect(await screen.findByRole('checkbox', { name: 'Kampala' })).toBeChecked();
});
