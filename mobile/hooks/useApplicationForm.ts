import { useRef, useState } from 'react';
import type { DefaultValues } from 'react-hook-form';
import { type ApplicationReview, applicationRoutes, itemProblem } from '@lending/core';
import { toast } from '@/components/base';
import { isRefusal } from '@/services/failure';
import { send } from '@/store/send';
import { useGo } from './useGo';
import { type BodyOf, type RouteForm, useRouteForm } from './useRouteForm';
import { useAttemptId } from './useSend';

export type ApplicationValues = BodyOf<typeof applicationRoutes.create>;

interface ApplicationForm {
  form: RouteForm<ApplicationValues>;
  toBank: boolean;
  setToBank: (on: boolean) => void;
  saveDraft: () => Promise<void>;
}

const NO_BANK = { bankName: '', accountNumber: '', accountName: '' };

function valuesOf(application: ApplicationReview | undefined): DefaultValues<ApplicationValues> {
  if (!application) return { product: 'cash_loan', collateralIds: [], bankAccount: NO_BANK };
  const { product, itemDescription, principal, termMonths, monthlyRatePct, collateralIds, bankAccount } =
    application;
  return {
    product,
    itemDescription,
    principal,
    termMonths,
    monthlyRatePct,
    collateralIds,
    bankAccount: bankAccount ?? NO_BANK,
  };
}

/** Makes an application, or edits the one given. */
export function useApplicationForm(clientId: string, application?: ApplicationReview): ApplicationForm {
  const go = useGo();
  const [id] = useAttemptId();
  const [bankChoice, setToBank] = useState<boolean>();
  const toBank = bankChoice ?? Boolean(application?.bankAccount);
  const asDraft = useRef(false);
  const form = useRouteForm(applicationRoutes.create, {
    defaults: valuesOf(application),
    extra: ({ product, bankAccount, itemDescription }) => ({
      id,
      clientId,
      itemDescription: product === 'credit_sale' ? itemDescription : null,
      bankAccount: toBank && product === 'cash_loan' ? bankAccount : null,
    }),
    check: (values) => ({ itemDescription: itemProblem(values) ?? undefined }),
    editing: application && {
      route: applicationRoutes.edit,
      params: { id: application.id },
      record: application,
    },
    async deliver(values, plain) {
      const body = { ...values, draft: asDraft.current };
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

  async function saveDraft(): Promise<void> {
    asDraft.current = true;
    await form.submit();
    asDraft.current = false;
  }
  return { form, toBank, setToBank, saveDraft };
}
