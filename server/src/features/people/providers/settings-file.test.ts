import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { gatewaySettingsSchema } from '../../../providers/gateway';
import { readSettingsFile, writeSettingsFile } from './settings-file';

const NONE = { gateway: null, checks: null };
const manual = readFileSync(new URL('../../../../../docs/providers.md', import.meta.url), 'utf8');
const example = JSON.parse(/```json\n(\{\n {2}"gateway".*?)```/s.exec(manual)[1]);

const read = (changes = {}, currency = 'KES') =>
  readSettingsFile(
    JSON.stringify({ ...example, gateway: { ...example.gateway, ...changes } }),
    currency,
    NONE,
  );

it.each([
  ['KES', 100],
  ['UGX', 1],
])("reads the manual's example in %s, whose unit is %i", (currency, unit) => {
  const { gateway } = read({}, currency);
  expect(gateway.collection).toEqual({
    charges: [
      { from: 500 * unit, to: 5_000 * unit, flat: 100 * unit, pct: 0 },
      { from: 5_000 * unit + 1, to: 5_000_000 * unit, flat: 350 * unit, pct: 0.5 },
    ],
    maximum: 5_000_000 * unit,
  });
  expect(gatewaySettingsSchema.parse(gateway)).toEqual(gateway);
});

it('takes back what it printed, keeping the secrets that it hid', () => {
  const stored = read();
  const printed = writeSettingsFile(stored, 'KES');
  for (const secret of [example.gateway.clientSecret, example.gateway.apiKey, example.checks.apiKey]) {
    expect(printed).not.toContain(secret);
  }
  expect(readSettingsFile(printed, 'KES', stored)).toEqual(stored);
  expect(() => readSettingsFile(printed, 'KES', NONE)).toThrow('gateway.clientSecret: None is stored yet');
});

it('keeps a section that is left out, and removes one that is null', () => {
  const stored = read();
  expect(readSettingsFile('{"checks": null}', 'KES', stored)).toEqual({ ...stored, checks: null });
});

it.each([
  [{ baseUrl: undefined }, 'gateway.baseUrl: Give an address'],
  [{ clientId: undefined }, 'gateway.clientId: This is required'],
  [{ baseUrl: 'http://pay.example/mm' }, 'gateway.baseUrl: Use https'],
  [{ tokenUrl: 'HTTP://10.pay.example/token' }, 'gateway.tokenUrl: Use https'],
  [{ baseUrl: 'https://me:secret@pay.example/mm' }, 'Keep credentials out of the address'],
  [{ colection: {} }, 'Unrecognized key: "colection"'],
  [{ amountStep: 0 }, 'gateway.amountStep: The step must be above 0'],
  [{ collection: { charges: 'free' } }, 'Give "quotation" or a list of bands'],
  [
    { collection: { charges: [{ from: 1, to: 9, flat: '0.0005' }] } },
    'charges[0].flat: KES has only 2 decimal places',
  ],
  [{ collection: { charges: [{ from: 1, to: 9, fee: 5 }] } }, 'Unrecognized key: "fee"'],
  [{ collection: { charges: [{ from: 1 }] } }, 'each with a "from" and a "to" amount'],
  [
    {
      collection: {
        charges: [
          { from: 1, to: 9 },
          { from: 9, to: 20 },
        ],
      },
    },
    'without overlaps',
  ],
  [{ collection: { charges: 'quotation', minimum: 9, maximum: 1 } }, 'The minimum is above the maximum'],
  [{ statusWords: { unsettled: ['Pending'] } }, 'the PIN has not been entered'],
  [{ statusWords: { unsettled: ['completed'] } }, 'only one meaning'],
])('refuses %j', (changes, message) => {
  expect(() => read(changes)).toThrow(message);
});

it.each(['http://127.0.0.1:9000/mm', 'http://bridge/mm', 'http://192.168.1.4/mm'])(
  'allows a bridge at %s',
  (baseUrl) => {
    expect(read({ baseUrl }).gateway.baseUrl).toBe(baseUrl);
  },
);

it.each([
  ['{"checks": {"apiKey": hunter2}}', ''],
  ['{"checks": {\n"apiKey": "hunter2",\n}}', ' near line 3'],
])('quotes nothing from broken JSON, case %#', (text, where) => {
  expect(() => readSettingsFile(text, 'KES', NONE)).toThrow(
    new RegExp(
      `^The file is not valid JSON(${where}| near line \\d)\\. Check its quotes, commas and brackets\\.$`,
    ),
  );
});

it('opens the settings that the first release stored', () => {
  const sample = readFileSync(new URL('../../../db/samples/version-1.sql', import.meta.url), 'utf8');
  const stored = JSON.parse(/'(\{"baseUrl".*?"lenderAccount".*?\})'/.exec(sample)[1]);
  expect(gatewaySettingsSchema.parse(stored)).toEqual(stored);
});
