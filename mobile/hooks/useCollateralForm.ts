import { useRef, useState } from 'react';
import { type Collateral, collateralRoutes } from '@lending/core';
import { toast } from '@/components/base';
import type { Outcome } from '@/services/failure';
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
  const stored = useRef(item !== undefined);
  const [photo, setPhoto] = useState<Upload>();

  async function deliver(body: CollateralValues): Promise<Outcome<Collateral>> {
    const saved = await (stored.current
      ? send(collateralRoutes.edit, { params: { id }, body })
      : send(collateralRoutes.create, { body }));
    if (!saved.ok) return saved;
    stored.current = true;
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
    deliver,
    onSaved: () => {
      toast.success('Collateral saved');
      go.back();
    },
  });
  useLeaveGuard(form.unsaved || photo !== undefined, form);
  return { form, photo, setPhoto };
}
