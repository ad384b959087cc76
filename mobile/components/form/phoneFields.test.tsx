import { Keyboard, Platform } from 'react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AmountField } from '@/components/form';
import { AccountField } from '@/components/accounts/AccountField';
import { openApp, tableOf } from '@/testing/app';
import { DayBox } from './DayBox';

afterEach(() => jest.restoreAllMocks());

test("the date picker replaces the keyboard, opens on an allowed day and answers in the phone's zone", () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const onChange = jest.fn();
  render(<DayBox label="Born" value="" max="2009-01-06" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Born: Choose a date' }));
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  expect(dismiss).toHaveBeenCalled();
  expect(picker.value).toEqual(new Date(2009, 0, 6, 12));

  act(() => picker.onValueChange({}, new Date(1990, 4, 17, 0, 30)));
  expect(onChange).toHaveBeenLastCalledWith('1990-05-17');
});

test('the date picker opens although its earliest day is after its latest', () => {
  render(<DayBox label="Paid" value="2027-02-27" min="2027-03-01" max="2027-02-27" onChange={jest.fn()} />);
  expect(() => fireEvent.press(screen.getByRole('button'))).not.toThrow();
});

function Amount() {
  return <AmountField control={useForm().control} name="amount" label="Amount" />;
}

test.each([
  ['0.5', { android: 'decimal', ios: 'decimal' }],
  ['0,5', { android: 'decimal', ios: 'numbers-and-punctuation' }],
])("where a half is written %s, an amount's keypad has a point", async (half, keypads) => {
  jest.spyOn(Number.prototype, 'toLocaleString').mockReturnValue(half);
  await openApp({ table: tableOf(Amount) });
  const { inputMode, keyboardType } = (await screen.findByLabelText('Amount')).props;
  expect(inputMode ?? keyboardType).toBe(keypads[Platform.OS]);
});

function AccountSearch() {
  const found = { accounts: { data: [] }, search: '', setSearch: () => undefined };
  return <AccountField control={useForm().control} name="accountId" label="Move to" found={found} />;
}

test("an account search keeps what is typed without waiting for its sheet's owner", async () => {
  await openApp({ table: tableOf(AccountSearch) });
  const box = await screen.findByLabelText('Name, phone or account number');
  fireEvent.changeText(box, 'auma');
  expect(box.props.value).toBe('auma');
});
