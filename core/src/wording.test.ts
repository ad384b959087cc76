import { expect, test } from 'vitest';
import { MESSAGE_KINDS, MESSAGES } from './messages';
import { billByCode } from './pay-by-code';
import { fillWording, wordingProblem } from './wording';

const FIGURES = '{receipt} {amount} {account} {balance}';
const SOMETIMES = '[ {fees}][ {held}]';

test.each(MESSAGE_KINDS)('the standard wording of %s passes its own rules', (kind) => {
  expect(wordingProblem(kind, MESSAGES[kind].standard)).toBeNull();
});

test.each([
  [`{receipt} {amount} {account}${SOMETIMES}`, 'must hold {balance} outside'],
  [`{receipt} {amount} {account}[ {fees} {balance}][ {held}]`, 'must hold {balance} outside'],
  [`${FIGURES}[ {fees}]`, 'must hold {held} in'],
  [`${FIGURES} {fees}[ {held}]`, '{fees} is not always there'],
  [`${FIGURES}[ {fees} {held}]`, 'exactly one'],
  [`${FIGURES}${SOMETIMES} {constructor}`, 'not one of'],
  [`${FIGURES}${SOMETIMES} {amount`, 'Each { needs'],
  [`${FIGURES}${SOMETIMES} [[`, 'Each [ needs'],
  [`${FIGURES},000${SOMETIMES}`, 'Put a space'],
  [`${FIGURES}[0 {fees}][ {held}]`, 'Put a space'],
])('a receipt cannot be worded as %s', (wording, problem) => {
  expect(wordingProblem('receipt', wording)).toContain(problem);
});

test.each([
  ['Your code is ready', 'must hold {code}'],
  ['Namba yako ni {code}', 'the word "code"'],
  ['Your code{code}', 'Put a space'],
  ['Code {code}, not 123456', 'no other number'],
  ['Code {code}. Read it to 0772 123-456', 'no other number'],
  ['Code {code} １２３４５６', 'no other number'],
])('a security code cannot be worded as %s', (wording, problem) => {
  expect(wordingProblem('sign_in_code', wording)).toContain(problem);
});

test('a value stays text, and a part with a blank figure is left out', () => {
  const values = { name: '{total} [x] $&', fees: '', total: '5' };
  expect(fillWording('Hi { Name }.[ Fees {fees}.][ Total {total}.]', values)).toBe(
    'Hi {total} [x] $&. Total 5.',
  );
});

test('a charge is looked up on the whole amount that is sent', () => {
  const charges = [
    { upTo: 10_000, flat: 0, pct: 0 },
    { upTo: 50_000, flat: 500, pct: 1 },
  ];
  expect(billByCode(10_000, charges, 'KES')).toMatchObject({ charge: 0, total: 10_000 });
  expect(billByCode(10_001, charges, 'KES')).toEqual({
    toSend: 10_100,
    roundedUpBy: 99,
    charge: 601,
    total: 10_701,
  });
  expect(billByCode(50_001, charges, 'UGX')).toMatchObject({ toSend: 50_001, charge: null, total: null });
});
