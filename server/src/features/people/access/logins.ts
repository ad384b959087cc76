import { normalizePhone, type Organization, type Role } from '@lending/core';
import type { ExpressionOrFactory, SelectQueryBuilder, SqlBool } from 'kysely';
import type { Change } from '../../../change';
import type { Db, Row, Tables } from '../../../db/tables';
import { hashSecret, newId } from '../../../ids';
import { type AuditEvent, recordAudit } from '../../base/audit/record';
import { ORGANIZATION_COLUMNS } from '../../base/organizations/queries';
import { queueSms } from '../../base/sms/outbox';
import type { SmsWords } from '../../base/sms/wordings';

/** A staff member or a client. */
export interface Person {
  kind: 'staff' | 'client';
  id: string;
}

export interface Login extends Pick<
  Row<'logins'>,
  'id' | 'passwordHash' | 'setupCodeHash' | 'setupCodeExpiresAt'
> {
  organization: Organization;
  person: Person;
  role: Role;
  name: string;
  phone: string;
  email: string | null;
  nationalId: string | null;
  /** Then no SMS code opens it. */
  hasAuthenticator: boolean;
}

const ownerColumn = ({ kind }: Person): 'staffId' | 'clientId' => (kind === 'staff' ? 'staffId' : 'clientId');

/** A deactivated staff member's login is left out, so that it behaves like one that never existed. */
async function selectLogins(
  db: Db,
  filter: ExpressionOrFactory<Tables, 'logins', SqlBool>,
): Promise<Login[]> {
  const rows = await db
    .selectFrom('logins')
    .where(filter)
    .innerJoin('organizations', 'organizations.id', 'logins.orgId')
    .leftJoin('staff', 'staff.id', 'logins.staffId')
    .leftJoin('clients', 'clients.id', 'logins.clientId')
    .leftJoin('authenticators', 'authenticators.loginId', 'logins.id')
    .select(ORGANIZATION_COLUMNS)
    .select('authenticators.confirmed')
    .select(['logins.id as loginId', 'passwordHash', 'setupCodeHash', 'setupCodeExpiresAt'])
    .select(['staff.role', 'staff.active', 'clients.nationalId'])
    .select(({ fn }) => [
      fn.coalesce('staff.id', 'clients.id').$notNull().as('personId'),
      fn.coalesce('staff.name', 'clients.fullName').$notNull().as('personName'),
      fn.coalesce('staff.phone', 'clients.phone').$notNull().as('personPhone'),
      fn.coalesce('staff.email', 'clients.email').as('email'),
    ])
    .orderBy('logins.id')
    .execute();
  return rows.flatMap((row): Login[] => {
    const { loginId, passwordHash, setupCodeHash, setupCodeExpiresAt, confirmed, ...owner } = row;
    const {
      personId,
      personName,
      role,
      active,
      personPhone: phone,
      email,
      nationalId,
      ...organization
    } = owner;
    const person: Person = { kind: role ? 'staff' : 'client', id: personId };
    const details = {
      role: role ?? ('customer' as const),
      name: personName,
      phone,
      email,
      nationalId: nationalId || null,
    };
    const secrets = { passwordHash, setupCodeHash, setupCodeExpiresAt, hasAuthenticator: confirmed === true };
    return active === false ? [] : [{ id: loginId, organization, person, ...details, ...secrets }];
  });
}

export function findLogins(db: Db, ids: string[]): Promise<Login[]> {
  return selectLogins(db, (eb) => eb('logins.id', 'in', ids));
}

export async function findLoginOf(db: Db, person: Person): Promise<Login | undefined> {
  return (await selectLogins(db, (eb) => eb(`logins.${ownerColumn(person)}`, '=', person.id)))[0];
}

/** Returns the id of the person's login, making one with no password where they have none. */
export async function ensureLogin({ tx, organization }: Change, person: Person): Promise<string> {
  const column = ownerColumn(person);
  const existing = await tx
    .selectFrom('logins')
    .select('id')
    .where(column, '=', person.id)
    .executeTakeFirst();
  if (existing) return existing.id;
  const id = newId();
  await tx
    .insertInto('logins')
    .values({ id, orgId: organization.id, [column]: person.id })
    .execute();
  return id;
}

/** Nobody says which lender they mean, so a local number is read in each country that has one. */
async function readPhones(db: Db, typed: string): Promise<string[]> {
  const countries = await db.selectFrom('organizations').select('country').distinct().execute();
  return [...new Set(countries.flatMap(({ country }) => normalizePhone(typed, country) ?? []))];
}

type LoginIds = SelectQueryBuilder<Tables, 'staff' | 'clients' | 'logins', { id: string }>;

export const UNKNOWN_SUBJECT = 'unknown:';

/**
 * The logins that a typed phone number or e-mail names, and the subjects that its failures count against.
 * Where some of them are with the lender that is named, the others are left alone.
 */
export async function identify(
  db: Db,
  identifier: string,
  organizationId?: string,
): Promise<{ logins: Login[]; subjects: string[] }> {
  const column = identifier.includes('@') ? 'email' : 'phone';
  const phones = column === 'phone' ? await readPhones(db, identifier) : [];
  const values = phones.length > 0 ? phones : [identifier.toLowerCase().replaceAll(' ', '')];
  const loginsOf = (table: 'staff' | 'clients', owner: 'staffId' | 'clientId'): LoginIds =>
    db
      .selectFrom(table)
      .innerJoin('logins', `logins.${owner}`, `${table}.id`)
      .select('logins.id')
      .where(column, 'in', values);
  const everywhere = await selectLogins(db, (eb) =>
    eb('logins.id', 'in', loginsOf('staff', 'staffId').unionAll(loginsOf('clients', 'clientId'))),
  );
  const withLender = everywhere.filter(({ organization }) => organization.id === organizationId);
  const logins = withLender.length > 0 ? withLender : everywhere;
  const unknown = values.map((value) => UNKNOWN_SUBJECT + hashSecret(value));
  return { logins, subjects: logins.length > 0 ? logins.map(({ id }) => id) : unknown };
}

/** What others know about a person, which therefore makes a poor password. */
export function factsOf({ name, phone, email, nationalId, organization }: Login): string[] {
  return [name, phone, email, nationalId, organization.name, 'Lending'].filter((fact) => fact !== null);
}

export function auditPerson(
  change: Change,
  { kind, id }: Person,
  action: string,
  details: Pick<AuditEvent, 'before' | 'after' | 'reason'> = {},
): Promise<void> {
  return recordAudit(change, { entity: kind, entityId: id, action, ...details });
}

/** A security code, or a notice about the person's access. */
export function textPerson(
  change: Change,
  person: Person,
  message: { phone: string; text: SmsWords; expiresAt?: string },
): Promise<void> {
  return queueSms(change, { kind: 'security_code', [ownerColumn(person)]: person.id, ...message });
}
