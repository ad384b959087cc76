import { birthDateProblem, type Client, clientRoutes, formatPhone, phoneProblem } from '@lending/core';
import { toast } from '@/components/base';
import { useToday } from './useClock';
import { useGo } from './useGo';
import { type BodyOf, type RouteForm, useRouteForm } from './useRouteForm';
import { useAttemptId } from './useSend';
import { useMe } from './useSession';

type ClientValues = BodyOf<typeof clientRoutes.create>;

function valuesOf({
  fullName,
  phone,
  email,
  nationalId,
  dob,
  address,
  employer,
  branchId,
  officerId,
  groupId,
}: Client): ClientValues {
  return {
    fullName,
    phone: formatPhone(phone),
    email: email ?? '',
    nationalId,
    dob,
    address,
    employer,
    branchId,
    officerId,
    groupId,
  };
}

/** Registers a client, or edits the one given. */
export function useClientForm(client?: Client, onAdded?: (id: string) => void): RouteForm<ClientValues> {
  const go = useGo();
  const today = useToday();
  const { country } = useMe().organization;
  const [id] = useAttemptId();
  const defaults = client && valuesOf(client);
  return useRouteForm(clientRoutes.create, {
    defaults,
    extra: client ? {} : { id },
    check: ({ dob, phone }) => ({
      dob: birthDateProblem(dob, today) ?? undefined,
      // A stored landline must not block other edits, least of all for someone who may not change it.
      phone: (phone && phone !== defaults?.phone && phoneProblem(phone, country)) || undefined,
    }),
    editing: client && { route: clientRoutes.edit, params: { id: client.id }, record: client },
    onSaved: (saved) => {
      toast.success('Client saved');
      if (client) go.back();
      else onAdded?.(saved.id);
    },
  });
}
