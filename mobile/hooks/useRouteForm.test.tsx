import { act, fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { amountField, route, STAFF, textField } from '@lending/core';
import { Button, Page, Text } from '@/components/base';
import {
  AmountField,
  ChoiceField,
  RateField,
  SaveButton,
  SwitchField,
  TextField,
  WholeNumberField,
} from '@/components/form';
import { meAs, openApp, press, settle, tableOf, type } from '@/testing/app';
import { refusal, timedOut } from '@/testing/server';
import { useGo } from './useGo';
import { useRouteForm } from './useRouteForm';
import { useAttemptId } from './useSend';

const lend = route({
  method: 'POST',
  path: '/loans',
  summary: 'Lend',
  roles: STAFF,
  body: z.object({
    id: z.uuid(),
    name: textField('a name', { max: 40 }),
    amount: amountField,
    deposit: amountField.optional(),
    months: z.int().optional(),
    rate: z.number().optional(),
    days: z.array(z.string()).optional(),
    remind: z.boolean().optional(),
  }),
  reply: z.object({}),
});

function Home() {
  const go = useGo();
  return (
    <Page title="Start">
      <Text>At home</Text>
      <Button label="Lend" onPress={() => go.open('NewClient')} />
    </Page>
  );
}

function Form() {
  const go = useGo();
  const [id] = useAttemptId();
  const form = useRouteForm(lend, { defaults: { name: '', deposit: 500 }, extra: { id }, onSaved: go.back });
  const { control } = form;
  return (
    <Page title="Loan">
      <TextField control={control} name="name" label="Name" />
      <AmountField control={control} name="amount" label="Amount" />
      <AmountField control={control} name="deposit" label="Deposit" />
      <WholeNumberField control={control} name="months" label="Months" />
      <RateField control={control} name="rate" label="Rate" />
      <ChoiceField
        control={control}
        name="days"
        label="Days"
        multiple
        options={['Mon', 'Tue'].map((day) => ({ value: day, label: day }))}
      />
      <SwitchField control={control} name="remind" label="Remind" />
      <SaveButton form={form} label="Save" />
    </Page>
  );
}

async function filledForm(replies) {
  const server = await openApp({ table: tableOf(Home, { NewClient: Form }), replies });
  await press('Lend');
  await type('Name', 'Okello');
  await type('Amount', '1,000');
  return server;
}

test('sends typed figures as numbers, and leaves without a question once saved', async () => {
  const me = meAs('officer');
  me.organization.currency = 'KES';
  const server = await filledForm({ 'POST /loans': {}, 'GET /me': me });
  await type('Amount', '1,234.50');
  await type('Deposit', '');
  await type('Months', ' 6 ');
  await type('Rate', '2,5%');
  await press('Tue', 'checkbox');
  await press('Remind', 'switch');
  await press('Save');
  expect(server.sent('POST /loans').map(({ body }) => body)).toEqual([
    {
      id: expect.any(String),
      name: 'Okello',
      amount: 123450,
      months: 6,
      rate: 2.5,
      days: ['Tue'],
      remind: true,
    },
  ]);
  expect(await screen.findByText('At home')).toBeVisible();
  expect(screen.queryByText('Leave without saving?')).toBeNull();
});

test('names what is wrong with each field and sends nothing', async () => {
  const server = await filledForm({});
  await type('Name', ' ');
  await type('Amount', '');
  await type('Deposit', '1.000');
  await type('Months', '6.5');
  await press('Save');
  for (const message of [
    'Enter a name',
    'Enter an amount',
    /could be thousands or decimals/,
    'Enter a whole number, like 6',
  ]) {
    expect(screen.getByRole('alert', { name: message })).toBeVisible();
  }
  expect(screen.getByLabelText('Deposit')).toHaveDisplayValue('1.000');
  expect(server.sent('POST /loans')).toEqual([]);
});

test("shows the server's refusal on its field, or on the screen where it has none", async () => {
  const server = await filledForm({
    'POST /loans': refusal('duplicate', 'No', { fields: { name: 'This name is taken' } }),
  });
  await press('Save');
  expect(screen.getByLabelText('Name')).toHaveProp('accessibilityHint', 'This name is taken');
  server.replies['POST /loans'] = refusal('id_reused', 'No', { fields: { id: 'This was already saved' } });
  await press('Save');
  expect(screen.getByText('This was already saved')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Okello');
});

test('ten quick taps send once, and a retry after a time-out carries the same id', async () => {
  const server = await filledForm({ 'POST /loans': timedOut });
  const save = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    for (let tap = 0; tap < 10; tap++) fireEvent.press(save);
  });
  await settle();
  expect(screen.getByText(/took too long/)).toBeVisible();
  await press('Save');
  const [first, second, ...others] = server.sent('POST /loans');
  expect(first.timeout).toBe(20_000);
  expect(second.body).toEqual(first.body);
  expect(others).toEqual([]);
});

test("another network's web page does not pass for a saved record", async () => {
  await filledForm({ 'POST /loans': '<html>Buy Wi-Fi</html>' });
  await press('Save');
  expect(screen.getByText(/No connection/)).toBeVisible();
});

test('asks for the password when the server wants it, and then sends the same form', async () => {
  const server = await filledForm({
    'POST /loans': refusal('password_required', 'Enter your password again'),
    'POST /auth/confirm-password': ({ body }) => {
      if (body.password !== 'right') return refusal('incorrect_details', 'Incorrect details');
      server.replies['POST /loans'] = {};
      return {};
    },
  });
  await press('Save');
  await type('Password', 'wrong');
  await press('Continue');
  expect(screen.getByText('Incorrect details')).toBeVisible();
  await type('Password', 'right');
  await press('Continue');
  const [first, second] = server.sent('POST /loans');
  expect(second.body).toEqual(first.body);
  expect(await screen.findByText('At home')).toBeVisible();
});

test('asks before dropping typed text', async () => {
  await filledForm({});
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Okello');
  await press('Back');
  await press('Leave');
  expect(screen.queryByLabelText('Name')).toBeNull();
});
