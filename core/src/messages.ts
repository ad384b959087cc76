/** The messages that a lender can reword, with the figures that each one holds. */

export interface MessageFigure {
  /** `always` and `sometimes` figures must be in the wording. A `sometimes` one may be blank, so it goes in brackets. */
  need: 'always' | 'sometimes' | 'optional';
  means: string;
  /** For the preview. A number is an amount, in whole units. */
  sample: string | number;
}

const figure =
  (need: MessageFigure['need']) =>
  (means: string, sample: string | number): MessageFigure => ({ need, means, sample });
const [always, sometimes, optional] = [figure('always'), figure('sometimes'), figure('optional')];

const receipt = always('The receipt number', 'R10123');
const account = always('The account number', 'A10045');
const balance = always('The balance afterwards', 900_000);
const date = always('The due date', '15 Feb 2027');

const OWING = {
  name: optional("The client's name", 'Sarah Kirabo'),
  penalties: sometimes('Unpaid penalties', 15_000),
  fees: sometimes('Unpaid check fees', 5000),
  total: sometimes('Everything added up, where there is more than one amount', 470_000),
  how_to_pay: optional('Your pay codes, or else your bank account', 'MoMo 123456'),
};
const OWING_WORDS =
  '[ Penalties: {penalties}.][ Check fees: {fees}.][ The total is {total}.] Pay through {how_to_pay}.';
const DUE = {
  amount: always('What is left of the instalment', 300_000),
  date,
  account,
  overdue: sometimes('What is overdue', 150_000),
  ...OWING,
};

const CODE = { code: always('The six digits', '482913') };
const codeWords = (purpose: string): string =>
  `Your code to ${purpose} is {code}. It lasts 5 minutes. Never share it, even with our staff.`;

export const MESSAGES = {
  receipt: {
    label: 'Receipt',
    standard:
      'Receipt {receipt}. Received {amount}[ plus {fees} in check fees] for account {account}. Balance {balance}.[ We are holding {held} for you.]',
    figures: {
      receipt,
      amount: always('The repayment', 300_000),
      account,
      balance,
      fees: sometimes('Check fees paid with it', 5000),
      held: sometimes('What was more than the balance', 2000),
    },
  },
  pot_receipt: {
    label: 'Receipt for savings',
    standard: '[Receipt {receipt}. ]Received {amount} for {pot}, now {balance}.',
    figures: {
      receipt: sometimes("The receipt number, unless a loan's receipt has given it", 'R10123'),
      amount: always('What was paid in', 50_000),
      pot: always('Shares, deposits or savings', 'Savings'),
      balance,
    },
  },
  reversal: {
    label: 'Reversed payment',
    standard: 'Payment {receipt} of {amount} was reversed. The balance of account {account} is {balance}.',
    figures: { receipt, amount: always('The payment', 300_000), account, balance },
  },
  loan_terms: {
    label: 'Terms of a new loan',
    standard:
      'Account {account}: you repay {total}, starting with {amount} on {date}. Total cost {cost}, {rate} a year.',
    figures: {
      account,
      total: always('All that is to be repaid', 1_200_000),
      amount: always('The first instalment', 300_000),
      date,
      cost: always('Interest and fee', 200_000),
      rate: always('The yearly rate', '92.6%'),
    },
  },
  due_soon: {
    label: 'Reminder before the day',
    standard: `Reminder: {amount} is due on {date} for account {account}.[ {overdue} is overdue.]${OWING_WORDS}`,
    figures: DUE,
  },
  due_today: {
    label: 'Reminder on the day',
    standard: `Reminder: {amount} is due today, {date} for account {account}.[ {overdue} is overdue.]${OWING_WORDS}`,
    figures: { ...DUE, date: { ...date, need: 'optional' } },
  },
  overdue: {
    label: 'Overdue reminder',
    standard: `Reminder: {overdue} is overdue since {date} for account {account}.${OWING_WORDS}`,
    figures: {
      overdue: always('What is overdue', 450_000),
      date: optional('The oldest unpaid due date', '15 Feb 2027'),
      account,
      ...OWING,
    },
  },
  sign_in_code: { label: 'Code to sign in', standard: codeWords('sign in'), figures: CODE },
  set_password_code: {
    label: 'Code to choose a password',
    standard: codeWords('choose your password'),
    figures: CODE,
  },
  change_phone_code: {
    label: 'Code for a new number',
    standard: codeWords('confirm your new number'),
    figures: CODE,
  },
} satisfies Record<string, { label: string; standard: string; figures: Record<string, MessageFigure> }>;

export type MessageKind = keyof typeof MESSAGES;
export const MESSAGE_KINDS = Object.keys(MESSAGES) as [MessageKind, ...MessageKind[]];

/** What to say, before it is put in the lender's words. */
export type Message = {
  [Kind in MessageKind]: { kind: Kind; values: Record<keyof (typeof MESSAGES)[Kind]['figures'], string> };
}[MessageKind];
