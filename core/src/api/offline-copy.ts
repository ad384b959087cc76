import { z } from 'zod';
import { FREQUENCIES } from '../due-dates';
import { STAFF } from '../roles';
import { route } from './route';

/** An account belongs to the part numbered by its serial number's remainder. A refresh sends only parts that differ. */
export const COPY_PARTS = 256;

/** It changes when a value changes its meaning or its place. Adding values at the end does not change it. */
export const COPY_FORMAT = 2;

/** The unpaid instalments. `unpackDues` spells them out. */
const duesSchema = z.tuple([
  z.int().describe("The first one's seq. Its date is oldestUnpaidDue"),
  z.union([z.int(), z.array(z.int())]).describe('A day of each month, or the gaps in days, which repeat'),
  z
    .array(z.union([z.int(), z.tuple([z.int(), z.int()])]))
    .describe(
      'For each run of equal amounts, its difference from the run before, with its length if over one',
    ),
]);
export type Dues = z.output<typeof duesSchema>;

/** A bare list of values, because field names would double what the phone stores. `unpackAccount` names them. */
const packedAccountSchema = z.tuple([
  z.int().describe('number'),
  z.string().describe('id'),
  z.string().describe('clientName'),
  z.string().describe('clientPhone'),
  z.string().describe('nationalIdEnd'),
  z.string().describe('branchId'),
  z.enum(['cash_loan', 'credit_sale']),
  z.enum(['active', 'defaulted', 'closed']),
  z.int().describe('principal'),
  z.int().describe('termMonths'),
  z.number().describe('monthlyRatePct'),
  z.int().describe('balance'),
  z.string().nullable().describe('disbursedOn'),
  z.string().nullable().describe('bookedOn'),
  z.string().nullable().describe('oldestUnpaidDue'),
  z.string().nullable().describe('loanNo'),
  z.int().describe('totalDue'),
  z.int().describe('penaltiesDue'),
  z.int().describe('lastEntry'),
  duesSchema.nullable(),
  z.int().describe('refusedCash'),
  z.enum(FREQUENCIES),
  z.string().nullable().describe("officerKey: the end of the officer's id"),
  z.string().nullable().describe('groupKey'),
  z.tuple([z.string(), z.int()]).nullable().describe("The latest promise's day, and what is left of it"),
]);
export type PackedAccount = z.output<typeof packedAccountSchema>;

const packedMemberSchema = z.tuple([
  z.string().describe("The client's id"),
  z.string().describe('clientName'),
  z.string().describe('phone'),
  z.string().describe('memberNo'),
  z.int().describe('shares'),
  z.int().describe('deposits'),
  z.int().describe('savings'),
]);
export type PackedMember = z.output<typeof packedMemberSchema>;

const copyPartSchema = z.object({
  index: z.int(),
  /** Of the part's contents. Blank for an empty part. */
  digest: z.string(),
  /** A later release may add values, which this one ignores. */
  accounts: z.array(packedAccountSchema.rest(z.unknown())),
  members: z.array(packedMemberSchema.rest(z.unknown())).optional(),
});
export type CopyPart = z.output<typeof copyPartSchema>;

const copyVersionSchema = z.object({
  format: z.literal(COPY_FORMAT),
  /** A digest of the whole copy. */
  version: z.string(),
  /** Open accounts beyond the copy's limit. The oldest are left out. */
  leftOut: z.int(),
});
export type CopyVersion = z.output<typeof copyVersionSchema>;

export const offlineCopyRoutes = {
  version: route({
    method: 'GET',
    path: '/offline-copy/version',
    summary: "Tells a phone whether its copy of the caller's open accounts is up to date",
    roles: STAFF,
    reply: copyVersionSchema,
  }),
  changes: route({
    method: 'POST',
    path: '/offline-copy/changes',
    summary: 'The parts of the copy that differ from those the phone holds. It changes nothing',
    roles: STAFF,
    changesNothing: true,
    body: z.object({
      /** By part index. Left out, the whole copy is sent. */
      digests: z.array(z.string().max(16)).max(COPY_PARTS).optional(),
    }),
    reply: copyVersionSchema.extend({
      parts: z.array(copyPartSchema),
      /** Clients lately moved out of the caller's branches, with or without an open account. */
      movedClientIds: z.array(z.string()),
    }),
  }),
};
