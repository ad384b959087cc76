import type { ReactElement, ReactNode } from 'react';
import { type Control, type FieldValues, type Path, type UseFormReturn, useWatch } from 'react-hook-form';
import { ADMINS, formatPhone, mayManage, STAFF, type StaffMember, staffRoutes } from '@lending/core';
import { AccessCard } from '@/components/access/AccessCard';
import { HistoryCard } from '@/components/audit/HistoryCard';
import { Button, Card, Loaded, Notice, Page, StatementRow, toast } from '@/components/base';
import { BranchField, ChoiceField, PhoneField, SaveButton, SwitchField, TextField } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useHistory } from '@/hooks/useHistory';
import { type Reading, useRead } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useHasRole, useMe } from '@/hooks/useSession';
import { useSharedContactCheck } from '@/hooks/useSharedContactCheck';
import type { ScreenProps } from '@/navigation/screen';
import { ROLE_LABELS } from '@/utils/roles';

const ROLE_OPTIONS = STAFF.map((value) => ({ value, label: ROLE_LABELS[value] }));
const ROLE_HINTS: Record<string, string> = {
  officer: 'Registers clients and collects payments in their own branches.',
  manager: 'Approves and pays out loans, and sees every branch.',
  admin: 'A manager who also adds managers and changes roles.',
};

function StaffFields<V extends FieldValues>({
  control,
  setValue,
  own,
}: Pick<UseFormReturn<V>, 'control' | 'setValue'> & { own?: boolean }): ReactElement {
  const isAdmin = useHasRole(ADMINS);
  const field = (name: keyof StaffMember): { control: Control<V>; name: Path<V> } => ({
    control,
    name: name as Path<V>,
  });
  const role: string = useWatch(field('role'));
  return (
    <>
      <TextField {...field('name')} label="Full name" autoCapitalize="words" />
      {!own && <PhoneField {...field('phone')} label="Phone number" hint="Their sign-in codes go here." />}
      <TextField {...field('email')} label="E-mail (optional)" inputMode="email" autoCapitalize="none" />
      <ChoiceField
        {...field('role')}
        label="Role"
        options={isAdmin ? ROLE_OPTIONS : ROLE_OPTIONS.slice(0, 1)}
        hint={isAdmin ? ROLE_HINTS[role] : 'Only an administrator can make someone a manager.'}
      />
      {role === 'manager' && (
        <SwitchField
          {...field('readOnly')}
          label="Read only"
          hint="For an auditor, who sees everything and can change nothing."
        />
      )}
      {role === 'officer' && (
        <BranchField {...field('branchIds')} label="Branches" multiple setValue={setValue} />
      )}
    </>
  );
}

export function NewStaffScreen(): ReactElement {
  const go = useGo();
  const mayShare = useSharedContactCheck();
  const form = useRouteForm(staffRoutes.create, {
    defaults: {
      name: '',
      phone: '',
      email: '',
      role: 'officer',
      branchIds: [],
      active: true,
      readOnly: false,
    },
    extra: ({ role, readOnly }) => ({ readOnly: role === 'manager' && readOnly }),
    deliver: async (body, plain) => ((await mayShare(body)) ? plain(body) : null),
    onSaved({ id, name }) {
      toast.success(`${name} added`);
      go.replace('StaffMember', { id });
    },
  });
  return (
    <Page title="New staff member" footer={<SaveButton form={form} label="Save" needsConnection />}>
      <StaffFields control={form.control} setValue={form.setValue} />
      <SwitchField
        control={form.control}
        name="active"
        label="Active"
        hint="Only active staff can sign in."
      />
    </Page>
  );
}

interface EditProps {
  member: StaffMember;
  reads: Reading<unknown>[];
  children: ReactNode;
}

function EditStaff({ member, reads, children }: EditProps): ReactElement {
  const go = useGo();
  const me = useMe();
  const { id, name, phone, email, role, branchIds, active, readOnly, hasPassword } = member;
  const mayShare = useSharedContactCheck();
  const form = useRouteForm(staffRoutes.edit, {
    params: { id },
    defaults: { name, phone: formatPhone(phone), email: email ?? '', role, branchIds, active, readOnly },
    extra: (values) => (values.role !== 'manager' && values.readOnly ? { readOnly: false } : {}),
    editing: { route: staffRoutes.edit, params: { id }, record: member },
    deliver: async (body, plain) => ((await mayShare(body, member)) ? plain(body) : null),
    onSaved() {
      toast.success('Saved');
      go.back();
    },
  });
  return (
    <Page title={name} reads={reads} footer={<SaveButton form={form} label="Save" needsConnection />}>
      {active && id !== me.id && (
        <AccessCard
          kind="staff"
          id={id}
          name={name}
          hasPassword={hasPassword}
          hasAuthenticator={member.hasAuthenticator}
        />
      )}
      {id === me.id && (
        <Card rows>
          <StatementRow label="Phone number" value={formatPhone(phone)} />
          <Button small kind="text" label="Change phone number" onPress={() => go.open('ChangePhone')} />
        </Card>
      )}
      <StaffFields control={form.control} setValue={form.setValue} own={id === me.id} />
      <SwitchField
        control={form.control}
        name="active"
        label="Active"
        hint="Switch off when they leave. They are signed out at once."
      />
      {children}
    </Page>
  );
}

function ReadOnlyStaff({ role, phone, email, active }: StaffMember): ReactElement {
  return (
    <>
      <Card rows>
        <StatementRow label="Role" value={ROLE_LABELS[role]} />
        <StatementRow label="Phone number" value={formatPhone(phone)} />
        <StatementRow label="E-mail" value={email} />
        <StatementRow label="Active" value={active ? 'Yes' : 'No'} />
      </Card>
      <Notice tone="accent" message="Only an administrator can change a manager's details." />
    </>
  );
}

export function StaffMemberScreen({ route: { params } }: ScreenProps<'StaffMember'>): ReactElement {
  const { role } = useMe();
  const read = useRead(staffRoutes.get, { params: { id: params.id } });
  const history = useHistory(params.id);
  if (read.data && mayManage(role, read.data.role)) {
    return (
      <EditStaff member={read.data} reads={[read, history]}>
        <HistoryCard history={history} />
      </EditStaff>
    );
  }
  return (
    <Page title={read.data?.name ?? 'Staff member'} reads={[read, history]}>
      <Loaded read={read}>
        {(member) => (
          <>
            <ReadOnlyStaff {...member} />
            <HistoryCard history={history} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
