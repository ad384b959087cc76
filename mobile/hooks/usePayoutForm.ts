import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  type Day,
  type Deductions,
  deductionsOf,
  destinationOf,
  formatDay,
  type Disbursement,
  type PayoutChannel,
  payoutFigures,
  type PayoutQuote,
  payoutRoutes,
} from '@lending/core';
import { isRefusal } from '@/services/failure';
import { send } from '@/store/send';
import { useToday } from './useClock';
import { useConfirm } from './useConfirm';
import { type Reading, useRead } from './useRead';
import { type BodyOf, type RouteForm, useRouteForm } from './useRouteForm';
import { useAttemptId } from './useSend';
import { useMe, useMoney } from './useSession';

export type Way = 'staff' | 'customer' | 'outside' | 'cash';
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
  startsOn: Day;
}

function typedFigures(deductions: Deductions, charge: number | undefined): PayoutQuote | undefined {
  return Number.isFinite(charge) && Number(charge) < deductions.gross
    ? payoutFigures(deductions, Number(charge))
    : undefined;
}

/** The typed day, once it is one that the loan could start on. */
export function startDayOf({ appliedOn }: Disbursement, typed: Day | undefined, today: Day): Day {
  return typed && typed >= appliedOn && typed <= today ? typed : today;
}

export function repaymentsRunFrom(day: Day, today: Day): string {
  return `Repayments run from ${day === today ? 'today' : formatDay(day)}.`;
}

export function usePayoutForm(loan: Disbursement): PayoutForm {
  const { money } = useMoney();
  const today = useToday();
  const confirm = useConfirm();
  const [id, renewId] = useAttemptId();
  // Another try starts as the last one was, so a loan that was declined is offered again and not just sent.
  const [last] = loan.payouts;
  const [chosenWay, setWay] = useState<Way>(last?.confirmBy ?? 'staff');
  const transferWay = loan.gatewayConnected ? chosenWay : 'outside';
  const wayOf = (channel?: PayoutChannel): Way => (channel === 'cash' ? 'cash' : transferWay);
  const params = { id: loan.applicationId };
  const seen = {
    revision: loan.revision,
    attempts: loan.attempts,
    ...(loan.refinanced > 0 && { refinanced: loan.refinanced }),
  };
  const deductions = deductionsOf(loan, loan.refinanced);

  async function agreed({ channel = 'mobile_money', net = 0, disbursedOn = today }: Body): Promise<boolean> {
    const runs = repaymentsRunFrom(disbursedOn, today);
    switch (wayOf(channel)) {
      case 'customer':
        return true;
      case 'cash':
        return confirm({
          title: `Does ${loan.clientName} have ${money(net)}?`,
          message: runs,
          action: 'Yes, start the loan',
        });
      case 'outside':
        return confirm({
          title: 'Start this loan?',
          message: `No money will be sent. ${runs}`,
          action: 'Yes, record it',
        });
      case 'staff': {
        const message = `To ${loan.clientName}, ${destinationOf({ ...loan, channel })}. This cannot be undone.`;
        return confirm({ title: `Send ${money(net)}?`, message, action: 'Yes, send' });
      }
    }
  }

  /** What was typed for another way of paying is left out. */
  function extra({ channel }: Body): Partial<Body> {
    const way = wayOf(channel);
    if (way === 'outside') return { id, seen, handedOverBy: undefined };
    const untyped = { id, seen, reference: undefined, charge: undefined };
    if (way === 'cash') return { ...untyped, net: deductions.gross };
    return {
      ...untyped,
      confirmBy: way,
      net: quote.data?.net,
      disbursedOn: undefined,
      handedOverBy: undefined,
    };
  }

  const form = useRouteForm(payoutRoutes.disburse, {
    params,
    defaults: {
      channel: last?.channel ?? 'mobile_money',
      reference: '',
      charge: 0,
      disbursedOn: today,
      handedOverBy: useMe().id,
    },
    askBeforeLeaving: transferWay === 'outside',
    extra,
    check: ({ charge }) =>
      Number(charge) >= deductions.gross ? { charge: 'The charge leaves nothing to receive' } : undefined,
    deliver: async (body) => ((await agreed(body)) ? send(payoutRoutes.disburse, { params, body }) : null),
    onSaved: renewId,
    onFailure: (failure) => void (isRefusal(failure, 'id_reused') && renewId()),
  });
  const [channel = 'mobile_money', charge, day] = useWatch({
    control: form.control,
    name: ['channel', 'charge', 'disbursedOn'],
  });
  const way = wayOf(channel);
  const byHand = way === 'cash' || way === 'outside';
  const quote: Reading<PayoutQuote> = useRead(
    payoutRoutes.quote,
    { params, body: { channel } },
    { skip: byHand },
  );
  const quoted = quote.failure ? undefined : quote.data;
  return {
    form,
    channel,
    way,
    setWay,
    quote,
    figures: byHand ? typedFigures(deductions, way === 'cash' ? 0 : charge) : quoted,
    chargeChanged: !byHand && isRefusal(form.failure, 'quote_changed'),
    startsOn: byHand ? startDayOf(loan, day, today) : today,
  };
}
