import { act, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { COPY_FORMAT, COPY_PARTS, packAccount } from '@lending/core';
import { readStoredCopy, storeCopy } from '@/services/storedCopy';
import { openApp } from '@/testing/app';
import { COPIED_ACCOUNT } from '@/testing/copy';
import { store } from '../store';
import { refreshCopy } from './copy';
import { selectCopiedAccounts } from './selectors';

const parts = range(COPY_PARTS).map((index) => ({
  index,
  digest: `d${index}`,
  accounts: range(index, 1000, COPY_PARTS).map((number) => packAccount({ ...COPIED_ACCOUNT, number })),
}));

async function refreshWith(sent) {
  const server = await openApp({ link: 'queue' });
  server.replies['POST /offline-copy/changes'] = {
    format: COPY_FORMAT,
    version: 'v1',
    leftOut: 0,
    movedClientIds: [],
    parts: sent,
  };
  await act(async () => void (await refreshCopy('officer-1')));
  return server;
}

test('saves every part of a copy that takes several slices', async () => {
  await refreshWith(parts);
  const stored = await readStoredCopy();
  expect(stored.parts.sort((a, b) => a.index - b.index)).toEqual(parts);
});

test('ignores values that it does not know, and drops a stored copy of another format', async () => {
  await refreshWith([{ ...parts[0], later: true, accounts: [[...parts[0].accounts[0], 'later']] }]);
  expect(selectCopiedAccounts(store.getState())).toMatchObject([{ ...COPIED_ACCOUNT, number: 0 }]);
  await storeCopy({ ...(await readStoredCopy()), format: undefined });
  expect(await readStoredCopy()).toBeNull();
});

test('takes nothing from a copy whose last part is malformed, and says so', async () => {
  await refreshWith([...parts.slice(0, -1), { ...parts.at(-1), accounts: [['short']] }]);
  expect(store.getState().offlineCopy.copy).toBeNull();
  expect(await readStoredCopy()).toBeNull();
  expect(screen.getByText(/cannot read the accounts.*No accounts are saved/)).toBeTruthy();
});

test('is no longer "Ready for offline" once the server sends what it cannot read', async () => {
  const server = await refreshWith(parts);
  expect(screen.getByText('Ready for offline')).toBeTruthy();
  server.replies['GET /offline-copy/version'] = { inAnotherForm: true };
  await act(async () => void (await refreshCopy('officer-1')));
  expect(screen.queryByText('Ready for offline')).toBeNull();
  expect(screen.getByText(/The accounts here are from 1 Mar 2027/)).toBeTruthy();
});
