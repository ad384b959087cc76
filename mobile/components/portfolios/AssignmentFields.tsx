import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { type clientRoutes, MANAGERS, staffRoutes } from '@lending/core';
import { NameField } from '@/components/form';
import { usePortfolios } from '@/hooks/usePortfolios';
import { useList } from '@/hooks/useRead';
import type { BodyOf } from '@/hooks/useRouteForm';
import { useHasRole } from '@/hooks/useSession';

const NONE = [{ value: null, label: 'None' }];

/** For the client form. Each shows only once the lender uses it. */
export function AssignmentFields({
  control,
}: {
  control: Control<BodyOf<typeof clientRoutes.create>>;
}): ReactElement {
  const { officers, groups } = usePortfolios();
  const assigns = useHasRole(MANAGERS) && officers.length > 0;
  const staff =
    useList(staffRoutes.list, { query: { limit: 200 } }, { skip: !assigns, pollMs: 0 }).data ?? [];
  const named = staff.filter(({ id, active }) => active || officers.some((officer) => officer.id === id));
  return (
    <>
      {assigns && (
        <NameField control={control} name="officerId" label="Officer (optional)" fixed={NONE} named={named} />
      )}
      {groups.length > 0 && (
        <NameField control={control} name="groupId" label="Group (optional)" fixed={NONE} named={groups} />
      )}
    </>
  );
}
