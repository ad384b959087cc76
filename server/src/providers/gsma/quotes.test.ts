import { describe, expect, it } from 'vitest';
import { BANK, openRig, WALLET } from '../testing/rig';

const collect = (amount) => ({ direction: 'collection', party: WALLET, amount }) as const;
const payOut = (amount, party = WALLET) => ({ direction: 'payout', party, amount }) as const;

describe('from the provider', () => {
  it.each(['synchronous', 'polling'] as const)('in the %s flow', async (flow) => {
    const { standIn, gateway } = await openRig();
    await standIn.script({ flow });
    expect(await gateway.quote(collect(305_000))).toEqual({ outcome: 'quoted', charge: 3_000 });
    expect(await gateway.quote(payOut(100_000))).toEqual({ outcome: 'quoted', charge: 1_500 });
    await standIn.script({ collectionCharge: 0, payoutCharge: 2_000 });
    expect(await gateway.quote(collect(305_000))).toEqual({ outcome: 'quoted', charge: 0 });
    expect(await gateway.quote(payOut(100_000, BANK))).toEqual({ outcome: 'quoted', charge: 2_000 });
  });

  it.each([{ quotations: 'without_fees' }, { quotations: 'not_offered' }, { gatewayDown: true }] as const)(
    'never guesses a charge when %o',
    async (script) => {
      const { standIn, gateway } = await openRig();
      await standIn.script(script);
      expect((await gateway.quote(collect(305_000))).outcome).toBe('unavailable');
    },
  );

  it("passes on the provider's own limits", async () => {
    const { standIn, gateway } = await openRig();
    await standIn.script({ minimum: 500, maximum: 5_000_000 });
    expect(await gateway.quote(collect(499))).toMatchObject({ reason: 'below_minimum' });
    expect(await gateway.quote(payOut(5_000_001))).toMatchObject({ reason: 'above_maximum' });
  });

  it('refuses a payout that its charge would use up', async () => {
    const { standIn, gateway } = await openRig();
    await standIn.script({ payoutCharge: 1_500 });
    expect(await gateway.quote(payOut(1_500))).toMatchObject({ reason: 'nothing_left' });
    expect(await gateway.quote(payOut(1_501))).toMatchObject({ outcome: 'quoted' });
  });
});

describe("from the operator's bands", () => {
  const charges = [
    { from: 501_00, to: 1_000_00, flat: 10_00 },
    { from: 1_000_01, to: 1_500_00, flat: 15_00 },
    { from: 1_500_01, to: 250_000_00, flat: 20_00, pct: 0.5 },
  ];
  const settings = {
    collection: { charges, maximum: 200_000_00 },
    walletPayout: { charges, minimum: 600_00 },
    bankPayout: undefined,
    amountStep: 100,
  };

  it.each([
    [collect(1_000_00), { charge: 10_00 }],
    [collect(1_001_00), { charge: 15_00 }],
    [collect(1_501_00), { charge: 28_00 }],
    [payOut(1_001_00), { charge: 15_00 }],
    [payOut(610_00), { charge: 10_00 }],
    [payOut(609_00), { message: 'Mobile money cannot move less than KES 600.00 at a time' }],
    [collect(500_00), { reason: 'below_minimum' }],
    [collect(199_500_00), { message: 'Mobile money cannot move more than KES 200,000.00 at a time' }],
    [payOut(250_001_00), { reason: 'above_maximum' }],
    [collect(900_50), { message: 'Mobile money moves only multiples of KES 1.00' }],
    [payOut(900_00, BANK), { reason: 'not_offered' }],
  ])('case %#', async (request, expected) => {
    const { gateway, exchanges } = await openRig({ currency: 'KES', settings });
    expect(await gateway.quote(request)).toMatchObject(expected);
    expect(exchanges).toEqual([]);
  });
});
