import { Linking } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, CallButton, Page, Text } from '@/components/base';
import { openApp, press, tableOf } from '@/testing/app';

const STATUS_BAR = 47;
const HOME_BAR = 34;

const Form = () => (
  <Page title="Form" footer={<Button label="Save" />}>
    <Text>Field</Text>
  </Page>
);
const Plain = () => (
  <Page title="Plain">
    <CallButton name="Amina" phone="+256700000004" />
  </Page>
);
const table = tableOf(Plain, { Form, Plain });

/** The nearest view around `node` that passes the test. */
const around = (node, passes) => (passes(node.props) ? node : around(node.parent, passes));
const paddedAround = (node, side) =>
  around(node, ({ style }) => [style].flat().some((part) => part?.[side] >= HOME_BAR));

beforeEach(() => {
  const insets = { top: STATUS_BAR, bottom: HOME_BAR, left: 0, right: 0 };
  jest.mocked(useSafeAreaInsets).mockReturnValue(insets);
});

test('a page stays clear of the status bar and the home bar', async () => {
  await openApp({ table, link: 'Plain' });
  const page = paddedAround(await screen.findByRole('heading', { name: 'Plain' }), 'paddingTop');
  expect(page.props.style).toContainEqual({ paddingTop: STATUS_BAR, paddingBottom: HOME_BAR });
});

test('a footer clears the home bar, sits on the keyboard, and leaves the focused field in view', async () => {
  await openApp({ table, link: 'Form' });
  const footer = paddedAround(await screen.findByRole('button', { name: 'Save' }), 'paddingBottom');
  expect(around(footer, ({ offset }) => offset).props.offset).toEqual({ opened: HOME_BAR });

  const scroller = () => around(screen.getByText('Field'), (props) => 'bottomOffset' in props).props;
  const measure = (height) => fireEvent(footer, 'layout', { nativeEvent: { layout: { height } } });
  measure(100);
  const before = scroller().bottomOffset;
  expect(before).toBeGreaterThan(100 - HOME_BAR);
  measure(160);
  expect(scroller().bottomOffset).toBe(before + 60);
});

test('a device that cannot call shows the number', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  await openApp({ table });
  await press('Call Amina');
  expect(open).toHaveBeenCalledWith('tel:+256700000004');
  expect(await screen.findByText(/No call was made. The number is .*004/)).toBeTruthy();
});
