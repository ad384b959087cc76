import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  destinationOf,
  type Disbursement,
  type PayoutChannel,
  payoutFigures,
  type PayoutQuote,
  payoutRoutes,
} from '@lending/core';
import { isRefusal } from '@/services/failure';
import { send } from '@/store/send';
import { useConfirm } from './useConfirm';
import { type Reading, useRead } from './useRead';
import { type BodyOf, type RouteForm, useRouteForm } from './useRouteForm';
import { useAttemptId } from './useSend';
import { useMoney } from './useSession';

export type Way = 'staff' | 'customer' | 'outside';
type Body = BodyOf<typeof payoutRoutes.disburse>;

interface PayoutForm {
  form: RouteForm<Body>;
  channel: PayoutChannel;
  way: Way;
  setWay: (way: Way) => void;
  quote: Reading<PayoutQuote>;
  /** Undefined until the charge is known. */
  figures: PayoutQuote | undefined;
  chargeChanged: boolean;
}

function typedFigures(gross: number, charge: number | undefined): PayoutQuote | undefined {
  return Number.isFinite(charge) && Number(charge) < gross ? payoutFigures(gross, Number(charge)) : undefined;
}

export function usePayoutForm(loan: Disbursement): PayoutForm {
  const { money } = useMoney();
  const confirm = useConfirm();
  const [id, renewId] = useAttemptId();
  // Another try starts as the last one was, so a loan that was declined is offered again and not just sent.
  const [last] = loan.payouts;
  const [chosenWay, setWay] = useState<Way>(last?.confirmBy ?? 'staff');
  const way = loan.gatewayConnected ? chosenWay : 'outside';
  const outside = way === 'outside';
  const params = { id: loan.applicationId };
  const seen = { revision: loan.revision, attempts: loan.attempts };

  async function agreed({ channel = 'mobile_money', net = 0 }: Body): Promise<boolean> {
    if (way === 'customer') return true;
    if (outside)
      return confirm({
        title: 'Start this loan?',
        message: 'No money will be sent. Repayments run from today.',
        action: 'Yes, record it',
      });
    const message = `To ${loan.clientName}, ${destinationOf({ ...loan, channel })}. This cannot be undone.`;
    return confirm({ title: `Send ${money(net)}?`, message, action: 'Yes, send' });
  }

  const form = useRouteForm(payoutRoutes.disburse, {
    params,
    defaults: { channel: last?.channel ?? 'mobile_money', reference: '', charge: 0 },
    askBeforeLeaving: outside,
    extra: (): Partial<Body> =>
      outside
        ? { id, seen }
        : { id, seen, confirmBy: way, net: quote.data?.net, reference: undefined, charge: undefined },
    check: ({ charge }) =>
      outside && Number(charge) >= loan.principal
        ? { charge: 'The charge leaves nothing to receive' }
        : undefined,
    deliver: async (body) => ((await agreed(body)) ? send(payoutRoutes.disburse, { params, body }) : null),
    onSaved: renewId,
    onFailure: (failure) => void (isRefusal(failure, 'id_reused') && renewId()),
  });
  const [channel = 'mobile_money', charge] = useWatch({ control: form.control, name: ['channel', 'charge'] });
  const quote: Reading<PayoutQuote> = useRead(
    payoutRoutes.quote,
    { params, body: { channel } },
    { skip: outside },
  );
  const quoted = quote.failure ? undefined : quote.data;
  const figures = outside ? typedFigures(loan.principal, charge) : quoted;
  return {
    form,
    channel,
    way,
    setWay,
    quote,
    figures,
    chargeChanged: !outside && isRefusal(form.failure, 'quote_changed'),
  };
}
