import { useMemo, useRef, useState } from 'react';
import { type DefaultValues, useWatch } from 'react-hook-form';
import {
  type ApplicationReview,
  applicationRoutes,
  type FieldProblems,
  type Guarantor,
  isRateOpen,
  itemProblem,
  type LoanType,
  type NewGuarantor,
  typeAsCopied,
} from '@lending/core';
import { toast } from '@/components/base';
import { isRefusal } from '@/services/failure';
import { send } from '@/store/send';
import {
  applicationFormRoute,
  type ApplicationValues,
  askedFrom,
  layoutOf,
  missingIn,
  offerOf,
  typedTermsOf,
} from '@/utils/typedTerms';
import { useToday } from './useClock';
import { useGo } from './useGo';
import { type RouteForm, useRouteForm } from './useRouteForm';
import { useAttemptId } from './useSend';
import { useMe } from './useSession';

export type { ApplicationValues };

export interface ApplicationSource {
  clientId: string;
  types: LoanType[];
  /** The one to edit. */
  application?: ApplicationReview;
  /** An earlier one whose terms are offered again. */
  like?: ApplicationReview;
  /** The account that a new one starts out as a top-up of. */
  settles?: string;
}

interface ApplicationForm {
  form: RouteForm<ApplicationValues>;
  /** The chosen loan type. */
  type: LoanType | null;
  toBank: boolean;
  setToBank: (on: boolean) => void;
  saveDraft: () => Promise<void>;
}

const NO_BANK = { bankName: '', accountNumber: '', accountName: '' };

function typedGuarantorOf({ clientId, name, phone, nationalId, amount, answer }: Guarantor): NewGuarantor {
  return { ...(clientId ? { clientId } : { phone, nationalId }), name, amount, signed: answer === 'signed' };
}

function valuesOf({
  application,
  like,
  types,
  settles,
}: ApplicationSource): DefaultValues<ApplicationValues> {
  const source = application ?? like;
  if (!source)
    return {
      product: 'cash_loan',
      loanTypeId: null,
      pricedBy: 'rate',
      settlesAccountId: settles ?? null,
      collateralIds: [],
      guarantors: [],
      bankAccount: NO_BANK,
    };
  const type = types.find(({ id }) => id === source.loanTypeId) ?? null;
  return {
    ...typedTermsOf(source),
    ...(!isRateOpen(type) && { monthlyRatePct: null, termRatePct: null }),
    ...(like && { firstDueOn: null, serialNumber: null }),
    itemDescription: source.itemDescription,
    settlesAccountId: application?.settlesAccountId ?? null,
    collateralIds: application?.collateralIds ?? [],
    guarantors: application?.guarantors.map(typedGuarantorOf) ?? [],
    bankAccount: source.bankAccount ?? NO_BANK,
  };
}

/** An application keeps the terms that it copied for as long as it keeps its type. */
function typeNamed(
  id: string | null | undefined,
  types: LoanType[],
  application?: ApplicationReview,
): LoanType | null {
  const type = types.find((each) => each.id === id) ?? null;
  return type && application?.loanTypeId === type.id ? typeAsCopied(type, application) : type;
}

/** Makes an application, or edits the one given. */
export function useApplicationForm(source: ApplicationSource): ApplicationForm {
  const { clientId, types, application, like } = source;
  const go = useGo();
  const today = useToday();
  const { organization } = useMe();
  const [id] = useAttemptId();
  const [bankChoice, setToBank] = useState<boolean>();
  const toBank = bankChoice ?? Boolean((application ?? like)?.bankAccount);
  const asDraft = useRef(false);

  function check(values: ApplicationValues): FieldProblems {
    const type = typeNamed(values.loanTypeId, types, application);
    // Terms that an edit leaves alone stand, even where their type or their first day has moved on.
    const offer = application ? null : offerOf(values, type, organization, today);
    const { principal, ...problems } = offer?.ok === false ? offer.problems : {};
    return {
      ...problems,
      ...missingIn(values, type),
      ...(principal && { [layoutOf(values, type).byCashPrice ? 'cashPrice' : 'principal']: principal }),
      itemDescription: itemProblem(values) ?? undefined,
    };
  }

  const form = useRouteForm(applicationFormRoute, {
    defaults: valuesOf(source),
    extra: (values) => {
      const type = typeNamed(values.loanTypeId, types, application);
      const { sale, byCashPrice } = layoutOf(values, type);
      return {
        ...askedFrom(values, type),
        id,
        clientId,
        cashPrice: byCashPrice ? values.cashPrice : null,
        itemDescription: sale ? values.itemDescription : null,
        serialNumber: byCashPrice ? values.serialNumber : null,
        settlesAccountId: sale ? null : values.settlesAccountId,
        bankAccount: toBank && !sale ? values.bankAccount : null,
      };
    },
    check,
    editing: application && {
      route: applicationRoutes.edit,
      params: { id: application.id },
      record: application,
    },
    async deliver({ cashPrice: _cashPrice, more: _more, pricedBy, ...values }, plain) {
      const body = { ...values, draft: asDraft.current };
      const pricedAsBefore =
        application?.loanTypeId === values.loanTypeId &&
        Boolean(application?.instalmentAmount) === (pricedBy === 'instalment');
      if (application && !pricedAsBefore) {
        // The terms now mean something else, so those that look unchanged must go too.
        const seen = { revision: application.revision };
        return send(applicationRoutes.edit, { params: { id: application.id }, body: { ...body, seen } });
      }
      const outcome = await plain(body);
      // An earlier try, whose reply was lost, saved it as the form stood then.
      const savedBefore = !outcome.ok && isRefusal(outcome.failure, 'id_reused');
      return savedBefore ? send(applicationRoutes.edit, { params: { id }, body }) : outcome;
    },
    onSaved: (saved) => {
      toast.success(saved.status === 'draft' ? 'Draft saved' : 'Application submitted');
      if (application) go.back();
      else go.replace('Application', { id: saved.id });
    },
  });
  const loanTypeId = useWatch({ control: form.control, name: 'loanTypeId' });
  const type = useMemo(() => typeNamed(loanTypeId, types, application), [loanTypeId, types, application]);

  async function saveDraft(): Promise<void> {
    asDraft.current = true;
    await form.submit();
    asDraft.current = false;
  }
  return { form, type, toBank, setToBank, saveDraft };
}
