import { useState } from 'react';
import { type Collateral, collateralRoutes } from '@lending/core';
import { toast } from '@/components/base';
import { isRefusal, type Outcome } from '@/services/failure';
import type { Upload } from '@/services/upload';
import { send } from '@/store/send';
import { useGo } from './useGo';
import { useLeaveGuard } from './useLeaveGuard';
import { type BodyOf, type RouteForm, useUnguardedForm } from './useRouteForm';
import { useAttemptId } from './useSend';

type CollateralValues = BodyOf<typeof collateralRoutes.create>;

interface CollateralForm {
  form: RouteForm<CollateralValues>;
  photo: Upload | undefined;
  setPhoto: (photo: Upload | undefined) => void;
}

export interface CollateralSubject {
  clientId: string;
  item?: Collateral;
  /** The id for a new item, from a screen that wants to know it again. */
  itemId?: string;
}

/** Registers an item, or edits the one given. Its photo is sent after it. */
export function useCollateralForm({ clientId, item, itemId }: CollateralSubject): CollateralForm {
  const go = useGo();
  const [attemptId] = useAttemptId();
  const id = item?.id ?? itemId ?? attemptId;
  const [photo, setPhoto] = useState<Upload>();

  async function deliver(
    body: CollateralValues,
    plain: (body: CollateralValues) => Promise<Outcome<Collateral>>,
  ): Promise<Outcome<Collateral>> {
    const outcome = await plain(body);
    // An earlier try saved it as the form stood then, and lost its reply or its photo.
    const savedBefore = !outcome.ok && isRefusal(outcome.failure, 'id_reused');
    const saved = savedBefore ? await send(collateralRoutes.edit, { params: { id }, body }) : outcome;
    if (!saved.ok) return saved;
    const sent = photo ? await send(collateralRoutes.savePhoto, { params: { id }, file: photo }) : saved;
    if (sent.ok) return sent;
    return {
      ok: false,
      failure: {
        ...sent.failure,
        message: `The item is saved, but its photo is not. ${sent.failure.message}`,
      },
    };
  }

  const form = useUnguardedForm(collateralRoutes.create, {
    defaults: {
      type: item?.type,
      description: item?.description,
      estimatedValue: item?.estimatedValue,
      accountId: null,
    },
    extra: { id, clientId },
    editing: item && { route: collateralRoutes.edit, params: { id }, record: item },
    deliver,
    onSaved: () => {
      toast.success('Collateral saved');
      go.back();
    },
  });
  useLeaveGuard(form.unsaved || photo !== undefined, form);
  return { form, photo, setPhoto };
}
