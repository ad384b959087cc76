import { screen, waitFor } from '@testing-library/react-native';
import { openApp } from '@/testing/app';
import { SAMPLE_ID, sampleReplies } from '@/testing/sampleReplies';
import { screenTable } from './table';

// The administrator's screens have every control that staff get, and a customer's are drawn differently.
const VISITS = Object.entries(screenTable).flatMap(([name, { path, roles }]) =>
  (roles === 'public' ? [null] : roles.filter((role) => ['admin', 'customer'].includes(role))).map(
    (role) => ({ name, role, path }),
  ),
);

test.each(VISITS)('$name opens for $role', async ({ name, role, path }) => {
  const complaints = jest.spyOn(console, 'error').mockClear();
  await openApp({ role, link: path.replace(/:\w+/g, SAMPLE_ID), replies: sampleReplies(role) });

  await waitFor(() => {
    expect(screen.UNSAFE_getByType(screenTable[name].component)).toBeDefined();
    expect(screen.getAllByRole('heading')[0]).toBeVisible();
    expect(screen.queryByText('Loading…')).toBeNull();
  });
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  // Lists and tabs redraw on timers of their own, which React reports when one fires between a test's steps.
  expect(complaints.mock.calls.filter(([text]) => !String(text).includes('not wrapped in act'))).toEqual([]);
});
