import { z } from 'zod';
import { MANAGERS, STAFF } from '../roles';
import {
  amountField,
  idField,
  idParams,
  pageOf,
  pageQuery,
  reasonField,
  searchField,
  textField,
} from './fields';
import { route } from './route';
import { seenOf } from './seen';

export const COLLATERAL_TYPES = ['land_title', 'vehicle', 'household', 'other'] as const;
export type CollateralType = (typeof COLLATERAL_TYPES)[number];

export const COLLATERAL_TYPE_LABELS: Record<CollateralType, string> = {
  land_title: 'Land title',
  vehicle: 'Vehicle',
  household: 'Household item',
  other: 'Other',
};

export const CUSTODIES = ['held', 'released', 'seized'] as const;
export type Custody = (typeof CUSTODIES)[number];

export const CUSTODY_LABELS: Record<Custody, string> = {
  held: 'Held',
  released: 'Released',
  seized: 'Seized',
};

export const MAX_PHOTO_MB = 5;

export const collateralSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  type: z.enum(COLLATERAL_TYPES),
  description: z.string(),
  estimatedValue: z.int(),
  custody: z.enum(CUSTODIES),
  custodyReason: z.string().nullable(),
  /** A path on this server, which needs the session like any other. */
  photoUri: z.string().nullable(),
  photoId: z.string().nullable(),
  /** The newest of `backs`, or else the closed account that it last backed. */
  applicationId: z.string().nullable(),
  accountId: z.string().nullable(),
  accountNo: z.string().nullable(),
  /** It backs a loan that is still owed, or an application that is waiting. */
  inUse: z.boolean(),
  /** Each of those, oldest first, with the principal that is owed or asked for. */
  backs: z.array(
    z.object({
      applicationId: z.string(),
      accountId: z.string().nullable(),
      accountNo: z.string().nullable(),
      principal: z.int(),
    }),
  ),
  totalBacked: z.int(),
  createdAt: z.string(),
});
export type Collateral = z.output<typeof collateralSchema>;

const collateralDetailSchema = collateralSchema.extend({
  /** The photos that were replaced, newest first. */
  earlierPhotos: z.array(z.object({ photoId: z.string(), replacedAt: z.string() })),
});
export type CollateralDetail = z.output<typeof collateralDetailSchema>;

/** An item that backs a loan or was seized is evidence, and no longer an officer's to change. */
export function isGuarded({ inUse, custody }: Pick<Collateral, 'inUse' | 'custody'>): boolean {
  return inUse || custody === 'seized';
}

const collateralFields = z.object({
  type: z.enum(COLLATERAL_TYPES, { error: 'Choose a type' }),
  description: textField('a description', { max: 300 }),
  estimatedValue: amountField,
  /** An open account of the client that it also backs from now on. For a new loan, link it on the application. */
  accountId: idField.nullish(),
});

const newCollateralSchema = collateralFields.extend({
  /** Makes a retry safe: the same id returns the item it made before. */
  id: idField.optional(),
  clientId: idField,
});
export type NewCollateral = z.output<typeof newCollateralSchema>;

const collateralEditsSchema = collateralFields
  .partial()
  .extend({ seen: seenOf(collateralSchema, ['type', 'description', 'estimatedValue']) });
export type CollateralEdits = z.output<typeof collateralEditsSchema>;

const custodyChangeSchema = z.object({
  custody: z.enum(CUSTODIES, { error: 'Choose held, released or seized' }),
  reason: reasonField,
  seen: seenOf(collateralSchema, ['custody', 'description', 'estimatedValue', 'inUse']),
});
export type CustodyChange = z.output<typeof custodyChangeSchema>;

const collateralMoveSchema = z.object({
  /** Where it backs several, the one that it leaves. Otherwise it leaves the newest. */
  fromAccountId: idField.optional(),
  /** Null only takes it off. */
  accountId: idField.nullable(),
  reason: reasonField,
  seen: seenOf(collateralSchema, ['accountId']),
});
export type CollateralMove = z.output<typeof collateralMoveSchema>;

const collateralQuery = pageQuery.extend({
  search: searchField,
  /** What was pledged for this account, whether or not it still backs it. */
  accountId: idField.optional(),
  clientId: idField.optional(),
  custody: z.enum(CUSTODIES).optional(),
});
export type CollateralQuery = z.output<typeof collateralQuery>;

export const collateralRoutes = {
  list: route({
    method: 'GET',
    path: '/collateral',
    summary:
      "Collateral, newest first. `search` takes its description, or its owner's name, phone or national ID",
    roles: STAFF,
    query: collateralQuery,
    reply: pageOf(collateralSchema),
  }),
  create: route({
    method: 'POST',
    path: '/collateral',
    summary: 'Register an item of collateral',
    roles: STAFF,
    body: newCollateralSchema,
    reply: collateralSchema,
  }),
  get: route({
    method: 'GET',
    path: '/collateral/:id',
    summary: 'One item of collateral',
    roles: STAFF,
    params: idParams,
    reply: collateralDetailSchema,
  }),
  edit: route({
    method: 'PATCH',
    path: '/collateral/:id',
    summary: 'Edit an item of collateral. Only a manager edits one that is pledged or seized',
    roles: STAFF,
    params: idParams,
    body: collateralEditsSchema,
    reply: collateralSchema,
  }),
  changeCustody: route({
    method: 'POST',
    path: '/collateral/:id/custody',
    summary: 'Record that an item was released, seized or taken back into custody',
    roles: MANAGERS,
    params: idParams,
    body: custodyChangeSchema,
    reply: collateralSchema,
  }),
  move: route({
    method: 'POST',
    path: '/collateral/:id/move',
    summary: "Move an item from the account that it backs to another of the client's, or to none",
    roles: MANAGERS,
    params: idParams,
    body: collateralMoveSchema,
    reply: collateralSchema,
  }),
  savePhoto: route({
    method: 'POST',
    path: '/collateral/:id/photo',
    summary: `Add or replace an item's photo: JPEG, PNG or WebP, up to ${MAX_PHOTO_MB} MB`,
    roles: STAFF,
    params: idParams,
    upload: true,
    reply: collateralSchema,
  }),
  photo: route({
    method: 'GET',
    path: '/collateral/:id/photo',
    summary: "An item's photo, or with `photoId` an earlier one",
    roles: STAFF,
    params: idParams,
    query: z.object({ photoId: idField.optional() }),
    reply: 'image/*',
  }),
};
