import { expect, test } from 'vitest';
import { DEMO_PASSWORD } from '../../../demo/people';
import { startLender } from '../../../testing/lender';
import { newestCode, signIn, textsTo } from '../../../testing/sign-in';

const NEW_PHONE = '+256772555021';

test("a customer's new number needs their password and its own code, and undoes an approval", async () => {
  const lender = await startLender();
  const [client, other] = [await lender.addClient(), await lender.addClient()];
  const application = await lender.approve({ clientId: client.id });
  const customer = lender.customer(client.id);
  const start = (password) => customer.try.post('/auth/change-phone', { phone: '0772 555021', password });
  expect((await start('not mine')).status).toBe(401);
  expect(await textsTo(lender, NEW_PHONE)).toEqual([]);

  const elsewhere = await signIn(lender, client.phone);
  const { challengeId } = (await start(DEMO_PASSWORD)).body;
  const answer = { challengeId, code: await newestCode(lender, NEW_PHONE) };
  expect((await lender.nobody.try.post('/auth/verify-code', answer)).status).toBe(401);
  expect((await lender.customer(other.id).try.post('/auth/confirm-phone', answer)).status).toBe(401);
  expect((await customer.get('/me')).phone).toBe(client.phone);

  await customer.post('/auth/confirm-phone', answer);
  expect((await customer.get('/me')).phone).toBe(NEW_PHONE);
  expect((await elsewhere.try.get('/me')).status).toBe(401);
  expect((await textsTo(lender, client.phone)).at(-1)).toContain('changed to one ending 021');
  expect((await lender.manager.get(`/applications/${application.id}`)).status).toBe('submitted');
  await expect(signIn(lender, client.phone)).rejects.toThrow('Incorrect details');
  await signIn(lender, NEW_PHONE);
});

test("asking to change to someone's number does not stop them signing in", async () => {
  const lender = await startLender();
  const [client, other] = [await lender.addClient(), await lender.addClient()];
  const body = { phone: other.phone, password: DEMO_PASSWORD };
  await lender.customer(other.id).get('/me');
  const statuses = [];
  for (let turn = 0; turn < 10; turn++)
    statuses.push((await lender.customer(client.id).try.post('/auth/change-phone', body)).status);
  expect(statuses).toEqual([...Array(5).fill(200), ...Array(5).fill(429)]);
  expect((await (await signIn(lender, other.phone)).get('/me')).phone).toBe(other.phone);
});

test('a customer cannot set their own role, branch, organization or number', async () => {
  const lender = await startLender();
  const other = await lender.addOrganization();
  const client = await lender.addClient();
  const customer = lender.customer(client.id);
  const wishes = {
    role: 'admin',
    branchId: lender.branches[1].id,
    orgId: other.organization.id,
    phone: NEW_PHONE,
  };
  await customer.try.patch('/me', wishes);
  expect((await customer.try.patch(`/clients/${client.id}`, wishes)).status).toBe(403);

  expect(await customer.get('/me')).toMatchObject({
    role: 'customer',
    organization: { id: lender.organization.id },
  });
  expect(await lender.manager.get(`/clients/${client.id}`)).toMatchObject({
    branchId: client.branchId,
    phone: client.phone,
  });
});
