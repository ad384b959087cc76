import type { Json } from '../api';
import { type Attempt, type Expectations, fresh, of, once, reason } from '../attempts';
import { MEMBERS_LOAN, POOL } from '../cover-records';
import type { TestLender } from '../lender';

export default (r: Json): Expectations => {
  const path = `/member-returns/${r.memberReturn.id}`;
  const posted = async ({ manager }: TestLender): Promise<void> => void (await manager.post(`${path}/post`));

  async function defaulted(lender: TestLender): Promise<Attempt> {
    const { admin, officer, addClient, lend } = lender;
    const { id: clientId } = await addClient();
    await officer.post(`/clients/${clientId}/membership`);
    await officer.post(
      `/clients/${clientId}/pots/deposits/payments`,
      fresh({ channel: 'cash', amount: 1000 }),
    );
    const { id: loanTypeId } = await admin.post('/loan-types', MEMBERS_LOAN);
    const { id } = await lend({ clientId, loanTypeId, principal: 1000, monthlyRatePct: 0 });
    await officer.post(`/accounts/${id}/default`, reason);
    return { id };
  }

  return {
    'GET /accounts/:id/cover': ['oma', of(r.account)],
    'POST /accounts/:id/cover/take': ['ma', { ...of(r.account, fresh(reason)), given: defaulted }],
    'POST /accounts/:id/cover/release': ['ma', { ...of(r.account, reason), given: defaulted }],
    'POST /guarantees/:id/answer': ['c', once(of(r.guarantee, { agree: true }))],
    'POST /guarantees/:id/sign': ['oma', once(of(r.guarantee))],
    'GET /member-returns': ['ma', {}],
    'POST /member-returns': ['ma', { body: fresh(POOL) }],
    'GET /member-returns/:id': ['ma', of(r.memberReturn)],
    'GET /member-returns/:id/lines': ['ma', of(r.memberReturn)],
    'POST /member-returns/:id/discard': ['ma', once(of(r.memberReturn))],
    'POST /member-returns/:id/reverse': ['ma', once({ ...of(r.memberReturn, reason), given: posted })],
    'POST /member-returns/:id/post': ['ma', once(of(r.memberReturn))],
    'GET /member-returns/:id/share-out': ['ma', of(r.memberReturn)],
    'POST /member-returns/:id/share-out/pay': [
      'ma',
      {
        ...of(r.memberReturn, {}),
        given: (lender) =>
          posted(lender).then(async () => void (await lender.manager.post(`${path}/share-out`))),
      },
    ],
    'POST /member-returns/:id/share-out': ['ma', { ...of(r.memberReturn, {}), given: posted }],
  };
};
