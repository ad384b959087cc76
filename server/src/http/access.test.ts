import { expect, test } from 'vitest';
import { endpoints } from '../features';
import { makeEveryRecord } from '../testing/every-record';
import { expectationsFor, urlOf } from '../testing/every-route';
import { startLender } from '../testing/lender';

const nameOf = ({ route }) => `${route.method} ${route.path}`;

test('every route, as each kind of person, gives what it should and nothing more', async () => {
  const lender = await startLender();
  const records = await makeEveryRecord(lender);
  const [stranger, rival] = [await lender.addClient(), await lender.addOrganization()];
  const victim = lender.signIn('staffId', lender.staffIds.secondManager);
  const currentSession = async (api) =>
    (await api.get('/auth/sessions')).items.find(({ current }) => current).id;
  const people = [
    { name: 'another customer', role: 'c', login: ['clientId', stranger.id], outsider: true },
    {
      name: "another branch's officer",
      role: 'o',
      login: ['staffId', lender.staffIds.secondOfficer],
      outsider: true,
    },
    {
      name: "another organization's administrator",
      role: 'a',
      login: ['staffId', rival.staffIds.admin],
      outsider: true,
      otherLender: true,
    },
    { name: 'the customer', role: 'c', login: ['clientId', records.client.id] },
    { name: 'the officer', role: 'o', login: ['staffId', lender.staffIds.officer] },
    { name: 'a manager', role: 'm', login: ['staffId', lender.staffIds.manager] },
    { name: 'the administrator', role: 'a', login: ['staffId', lender.staffIds.admin] },
  ];
  let caller;
  let outside;
  const expectations = expectationsFor({
    ...records,
    ownSession: () => currentSession(outside ? victim : caller),
  });
  expect(Object.keys(expectations).sort()).toEqual(endpoints.map(nameOf).sort());

  const recordIds = Object.values(records)
    .flatMap((record) => record.id ?? record.quoteId ?? [])
    .filter((id) => id.length > 10);
  // These belong to the lender, not to a branch or a client.
  const lenderWideIds = [records.loanType.id, records.group.id, records.payCode.id];
  const secretsBeside = (ids) =>
    new RegExp(['private', records.client.phone.slice(-9), records.account.accountNo, ...ids].join('|'), 'i');
  const secrets = secretsBeside(recordIds);
  const branchSecrets = secretsBeside(recordIds.filter((id) => !lenderWideIds.includes(id)));
  const namesARecord = new RegExp([records.branchId, ...recordIds].join('|'));
  const faults = [];

  for (const [name, [allowed, ...attempts]] of Object.entries(expectations)) {
    const [method, path] = name.split(' ');
    for (const attempt of attempts) {
      const call = async (api) =>
        api.request({ method, url: await urlOf(path, attempt), payload: attempt.body });
      const describe = (who, { status, body }) =>
        `${name} ${JSON.stringify(attempt.query ?? '')} as ${who}: ${status} ${JSON.stringify(body).slice(0, 120)}`;
      outside = true;
      const anonymous = await call(lender.nobody);
      if (
        (anonymous.body.code === 'not_signed_in') === (allowed === 'public') ||
        secrets.test(JSON.stringify(anonymous.body))
      ) {
        faults.push(describe('nobody', anonymous));
      }
      if (allowed === 'public') continue;

      for (const { name: who, role, login, outsider, otherLender } of people) {
        [caller, outside] = [lender.signIn(...login), outsider];
        const reply = await call(caller);
        const ownsNothing = attempt.ownerless || (!otherLender && lenderWideIds.includes(attempt.id));
        const targeted =
          !ownsNothing && (attempt.id !== undefined || namesARecord.test(JSON.stringify(attempt)));
        // A filter may also answer with an empty list, and a customer's Home takes no branch.
        const harmless =
          reply.status === 200 && attempt.query && (reply.body.items?.length === 0 || role === 'c');
        let right;
        if (!allowed.includes(role)) right = reply.status === 403;
        else if (outsider && targeted) right = reply.status === 404 || harmless;
        else
          right =
            [200, 400, 409].includes(reply.status) ||
            (role === 'c' && attempt.query?.branchId && reply.status === 404);
        if (!right || (outsider && (otherLender ? secrets : branchSecrets).test(JSON.stringify(reply.body))))
          faults.push(describe(who, reply));
      }
    }
  }
  expect(faults).toEqual([]);
});

test("another's id inside one's own request reaches nothing", async () => {
  const lender = await startLender();
  const theirs = await makeEveryRecord(lender);
  const rival = await lender.addOrganization();
  for (const [team, api, branchId] of [
    [lender, lender.secondOfficer, lender.branches[1].id],
    [rival, rival.admin, rival.branches[0].id],
  ]) {
    const { id: clientId } = await team.addClient({ branchId });
    const { id: accountId } = await team.lend({ clientId });
    const terms = { product: 'cash_loan', principal: 1000, termMonths: 1, monthlyRatePct: 1, clientId };
    const item = { clientId, type: 'other', description: 'Bicycle', estimatedValue: 1 };
    const cash = () => ({ id: crypto.randomUUID(), channel: 'cash', amount: 10 });
    const quote = await api.post('/checkout/quote', { accountId });
    const replies = [
      await api.try.post('/applications', { ...terms, collateralIds: [theirs.collateral.id] }),
      await api.try.post('/applications', { ...terms, id: theirs.submitted.id }),
      await api.try.post('/collateral', { ...item, accountId: theirs.account.id }),
      await api.try.post('/collateral', { ...item, id: theirs.collateral.id }),
      await api.try.patch(`/clients/${clientId}`, { branchId: theirs.branchId }),
      await api.try.post(`/clients/${clientId}/checks`, { id: theirs.check.id, kind: 'credit' }),
      await api.try.post(`/accounts/${accountId}/payments`, { ...cash(), id: theirs.payment.id }),
      await api.try.post(`/accounts/${accountId}/payments`, { ...cash(), feeCheckIds: [theirs.check.id] }),
      await api.try.post(`/accounts/${accountId}/payments`, { ...cash(), takenBy: theirs.colleague.id }),
      await api.try.post('/checkout/confirm', {
        id: theirs.stuck.id,
        quoteId: quote.quoteId,
        total: quote.total,
      }),
    ];
    expect(
      replies.filter(
        ({ status, body }) => status < 400 || status >= 500 || /private/i.test(JSON.stringify(body)),
      ),
    ).toEqual([]);
  }
});
