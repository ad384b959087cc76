import {
  found,
  normalizePhone,
  type Page,
  type RouteRequest,
  type StaffMember,
  type staffRoutes,
} from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../../caller';
import { mapPage, readPage } from '../../../db/paging';
import type { Scope } from '../../../db/scope';
import type { Db, Row, Tables } from '../../../db/tables';

type StaffRow = Row<'staff'> & {
  authSubject: string;
  loginWithPassword: string | null;
  loginWithApp: string | null;
};

function selectStaff(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'staff', StaffRow> {
  return db
    .selectFrom('staff')
    .selectAll()
    .select((eb) => {
      const login = eb.selectFrom('logins').select('logins.id').whereRef('logins.staffId', '=', 'staff.id');
      return [
        login.$asScalar().$notNull().as('authSubject'),
        login.where('passwordHash', 'is not', null).as('loginWithPassword'),
        login
          .innerJoin('authenticators', 'authenticators.loginId', 'logins.id')
          .where('confirmed', '=', true)
          .as('loginWithApp'),
      ];
    })
    .where('orgId', '=', scope.orgId);
}

function presentStaff(row: StaffRow): StaffMember {
  const { id, orgId, authSubject, name, phone, email, role, active, readOnly } = row;
  const branchIds = JSON.parse(row.branchIds) as string[];
  return {
    id,
    orgId,
    authSubject,
    name,
    phone,
    email,
    role,
    branchIds,
    active,
    readOnly,
    hasPassword: row.loginWithPassword !== null,
    hasAuthenticator: row.loginWithApp !== null,
  };
}

export async function listStaff(
  db: Db,
  { scope, organization }: Caller,
  { phone, email, ...page }: RouteRequest<typeof staffRoutes.list>['query'],
): Promise<Page<StaffMember>> {
  const number = (phone && normalizePhone(phone, organization.country)) ?? '';
  const staff = selectStaff(db, scope).$if(Boolean(phone ?? email), (query) =>
    query.where((eb) => eb('phone', '=', number).or('email', '=', email ?? '')),
  );
  return mapPage(await readPage(staff, page, { name: 'text', id: 'text' }, 'asc'), presentStaff);
}

export async function getStaff(db: Db, scope: Scope, id: string): Promise<StaffMember> {
  return presentStaff(
    found(await selectStaff(db, scope).where('id', '=', id).executeTakeFirst(), 'Staff member'),
  );
}

/** Locks the person and every administrator, so that two of those cannot remove each other at the same moment. */
export async function lockStaff(
  tx: Db,
  scope: Scope,
  id: string,
): Promise<{ member: StaffMember; otherAdmins: StaffMember[] }> {
  const rows = await selectStaff(tx, scope)
    .where((eb) => eb('id', '=', id).or('role', '=', 'admin'))
    .orderBy('id')
    .forUpdate()
    .execute();
  const member = presentStaff(
    found(
      rows.find((row) => row.id === id),
      'Staff member',
    ),
  );
  return { member, otherAdmins: rows.filter((row) => row.id !== id && row.active).map(presentStaff) };
}
