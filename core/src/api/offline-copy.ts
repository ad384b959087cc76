import { z } from 'zod';
import { STAFF } from '../roles';
import { route } from './route';

/** An account belongs to the part numbered by its serial number's remainder. A refresh sends only parts that differ. */
export const COPY_PARTS = 256;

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
]);
export type PackedAccount = z.output<typeof packedAccountSchema>;

const copyPartSchema = z.object({
  index: z.int(),
  /** Of the part's contents. Blank for an empty part. */
  digest: z.string(),
  accounts: z.array(packedAccountSchema),
});
export type CopyPart = z.output<typeof copyPartSchema>;

const copyVersionSchema = z.object({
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
