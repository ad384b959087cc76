import { type Collateral, fieldRefusal, found } from '@lending/core';
import { fileTypeFromBuffer } from 'file-type';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import { inScope, type Scope } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { getCollateral, lockCollateral } from './queries';
import { auditCollateral } from './service';

/** What phones and browsers can all draw, and none can run. */
const PICTURE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export async function savePhoto(
  context: Context,
  caller: Caller,
  id: string,
  bytes: Buffer,
): Promise<Collateral> {
  const mediaType = (await fileTypeFromBuffer(bytes))?.mime;
  if (!mediaType || !PICTURE_TYPES.includes(mediaType)) {
    throw fieldRefusal('file', 'This file is not a picture that we can show. Use a JPEG, PNG or WebP photo.');
  }
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const item = await lockCollateral(tx, caller.scope, id);
    await tx.deleteFrom('collateralPhotos').where('collateralId', '=', id).execute();
    await tx.insertInto('collateralPhotos').values({ collateralId: id, mediaType, bytes }).execute();
    await tx.updateTable('collateral').set({ photoId: newId() }).where('id', '=', id).execute();
    await auditCollateral(change, item, { action: item.photoId ? 'photo_replaced' : 'photo_added' });
    return getCollateral(tx, caller.scope, id);
  });
}

export async function getPhoto(db: Db, scope: Scope, id: string): Promise<Row<'collateralPhotos'>> {
  const photo = await db
    .selectFrom('collateralPhotos')
    .innerJoin('collateral', 'collateral.id', 'collateralPhotos.collateralId')
    .innerJoin('clients', 'clients.id', 'collateral.clientId')
    .selectAll('collateralPhotos')
    .where('collateralId', '=', id)
    .where(inScope(scope, 'clients'))
    .executeTakeFirst();
  return found(photo, 'Photo');
}
