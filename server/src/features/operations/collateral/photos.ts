import { type Collateral, found } from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Scope } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { pictureTypeOf } from '../../base/pictures/media-type';
import { getCollateral, lockCollateral } from './queries';
import { auditCollateral, outdateItsApproval, requireMayEdit } from './service';

export async function savePhoto(
  context: Context,
  caller: Caller,
  id: string,
  bytes: Buffer,
): Promise<Collateral> {
  const mediaType = await pictureTypeOf(bytes);
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const item = await lockCollateral(tx, caller.scope, id);
    if (item.photoId) {
      const earlier = await getPhoto(tx, caller.scope, id);
      // The same picture again is a retry.
      if (bytes.equals(earlier.bytes)) return item;
      requireMayEdit(caller, item);
      await tx
        .insertInto('earlierPhotos')
        .values({ ...earlier, collateralId: id, photoId: item.photoId, replacedAt: change.now })
        .execute();
      await outdateItsApproval(change, item, 'given another photo');
    }
    await tx.deleteFrom('collateralPhotos').where('collateralId', '=', id).execute();
    await tx.insertInto('collateralPhotos').values({ collateralId: id, mediaType, bytes }).execute();
    await tx.updateTable('collateral').set({ photoId: newId() }).where('id', '=', id).execute();
    await auditCollateral(change, item, { action: item.photoId ? 'photo_replaced' : 'photo_added' });
    return getCollateral(tx, caller.scope, id);
  });
}

export async function getPhoto(
  db: Db,
  scope: Scope,
  id: string,
  photoId?: string,
): Promise<Pick<Row<'collateralPhotos'>, 'mediaType' | 'bytes'>> {
  const item = await getCollateral(db, scope, id);
  const photos =
    photoId && photoId !== item.photoId
      ? db
          .selectFrom('earlierPhotos')
          .select(['mediaType', 'bytes'])
          .where((eb) => eb.and({ collateralId: id, photoId }))
      : db.selectFrom('collateralPhotos').select(['mediaType', 'bytes']).where('collateralId', '=', id);
  return found(await photos.executeTakeFirst(), 'Photo');
}
