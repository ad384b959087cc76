import { useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button, Page, Sheet } from '@/components/base';
import { openApp, press, tableOf } from '@/testing/app';

function Home() {
  const [open, setOpen] = useState(false);
  const [redraws, setRedraws] = useState(0);
  return (
    <Page title={`Drawn ${redraws}`}>
      <Button label="Open" onPress={() => setOpen(true)} />
      <Button label="Redraw" onPress={() => setRedraws(redraws + 1)} />
      {open && (
        <Sheet unsaved title="Reason" onClose={() => setOpen(false)}>
          {null}
        </Sheet>
      )}
    </Page>
  );
}

test('a sheet puts away the keyboard of the screen underneath', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await openApp({ table: tableOf(Home) });
  dismiss.mockClear();
  await press('Open');
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a screen reader reaches only the top sheet or dialog', async () => {
  const reachable = () => screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
  await openApp({ table: tableOf(Home) });
  await press('Open');
  expect(reachable()).toEqual(['Close']);
  await press('Close');
  expect(reachable()).toEqual(expect.not.arrayContaining(['Close', 'Open']));
  await press('Leave');
  expect(screen.getByRole('button', { name: 'Open' })).toBeTruthy();
});

test('a redraw does not put a sheet ahead of later listeners for Back', async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const goBack = () => act(async () => [...listeners].reverse().some((listener) => listener()));
  await openApp({ table: tableOf(Home) });
  const redraw = screen.getByRole('button', { name: 'Redraw' });
  await press('Open');
  await goBack();
  expect(screen.getByText('Leave without saving?')).toBeTruthy();

  await act(async () => fireEvent.press(redraw));
  await goBack();
  expect(screen.queryByText('Leave without saving?')).toBeNull();
  expect(screen.getByText('Reason')).toBeTruthy();
});
