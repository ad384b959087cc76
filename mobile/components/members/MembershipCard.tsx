import { type ReactElement, useState } from 'react';
import { isPotHidden, type Membership, memberRoutes, potNameOf } from '@lending/core';
import { Button, Notice, Row, Sheet, StatementRow, toast } from '@/components/base';
import { AmountField, SaveButton, TextField } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useMe, useMoney } from '@/hooks/useSession';
import { PotsCard } from './PotsCard';

interface Props {
  clientId: string;
  member: Membership | null;
}

function MembershipSheet({ clientId, member, onClose }: Props & { onClose: () => void }): ReactElement {
  const { organization } = useMe();
  const params = { id: clientId };
  const current = member && !member.leftOn ? member : undefined;
  const form = useRouteForm(memberRoutes.join, {
    params,
    defaults: { memberNo: member?.memberNo ?? '', monthlyDeposit: member?.monthlyDeposit || undefined },
    extra: ({ memberNo, monthlyDeposit }) => ({
      memberNo: memberNo?.trim() || current ? memberNo : undefined,
      monthlyDeposit: monthlyDeposit ?? 0,
    }),
    editing: current && { route: memberRoutes.edit, params, record: current },
    onSaved: ({ memberNo }) => {
      toast.success(current ? 'Membership saved' : `Now member ${memberNo}`);
      onClose();
    },
  });
  return (
    <Sheet
      title={current ? 'Edit membership' : 'Make a member'}
      unsaved={form.unsaved}
      busy={form.busy}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="memberNo"
        label="Member number"
        hint={member ? undefined : 'Leave it empty for the next number'}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {!isPotHidden(organization, 'deposits') && (
        <AmountField
          control={form.control}
          name="monthlyDeposit"
          label="Expected each month"
          hint={`Optional. Into ${potNameOf(organization, 'deposits')}`}
        />
      )}
      <SaveButton form={form} label={current ? 'Save membership' : 'Make them a member'} needsConnection />
    </Sheet>
  );
}

/** A client's pots as staff see them, or the way to make them a member. */
export function MembershipCard({ clientId, member }: Props): ReactElement | null {
  const go = useGo();
  const { money } = useMoney();
  const [editing, setEditing] = useState(false);
  if (!useMe().organization.savingsOn) return null;
  const waiting = member?.pots.some(({ setAside }) => setAside > 0);
  return (
    <>
      {member && member.owed > 0 && (
        <Notice message={`They owe ${money(member.owed)} after a reversal. That much cannot be taken out.`} />
      )}
      {member && (
        <PotsCard member={member} title="Membership">
          <StatementRow
            label="Withdrawals and transfers"
            value={waiting ? 'Waiting' : 'See all'}
            tone={waiting ? 'warning' : 'accent'}
            onPress={() => go.open('MemberRequests', { clientId })}
          />
        </PotsCard>
      )}
      {member && !member.leftOn ? (
        <Row>
          <Button
            grow
            small
            kind="outlined"
            label="Edit membership"
            needsConnection
            onPress={() => setEditing(true)}
          />
          <Button
            grow
            small
            kind="outlined"
            label="End membership"
            needsConnection
            onPress={() => go.open('Leave', { clientId })}
          />
        </Row>
      ) : (
        <Button
          small
          kind="outlined"
          icon="people-circle-outline"
          label="Make a member"
          needsConnection
          onPress={() => setEditing(true)}
        />
      )}
      {editing && <MembershipSheet clientId={clientId} member={member} onClose={() => setEditing(false)} />}
    </>
  );
}
