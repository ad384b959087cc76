import { collateralRoutes, MAX_PHOTO_MB } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { readUpload } from '../../../http/upload';
import { getPhoto, savePhoto } from './photos';
import { getCollateral, getCollateralDetail, listCollateral } from './queries';
import { changeCustody, editCollateral, moveCollateral, registerCollateral } from './service';

export const collateralEndpoints: Endpoint[] = [
  endpoint(collateralRoutes.list, ({ store }, { caller, query }) => listCollateral(store, caller, query)),
  endpoint(collateralRoutes.create, (context, { caller, body }) => registerCollateral(context, caller, body)),
  endpoint(collateralRoutes.get, ({ store }, { caller, params }) =>
    getCollateralDetail(store.db, caller.scope, params.id),
  ),
  endpoint(collateralRoutes.edit, (context, { caller, params, body }) =>
    editCollateral(context, caller, params.id, body),
  ),
  endpoint(collateralRoutes.changeCustody, (context, { caller, params, body }) =>
    changeCustody(context, caller, params.id, body),
  ),
  endpoint(collateralRoutes.move, (context, { caller, params, body }) =>
    moveCollateral(context, caller, params.id, body),
  ),
  endpoint(collateralRoutes.savePhoto, async (context, { caller, params, http }) => {
    await getCollateral(context.store.db, caller.scope, params.id);
    const { bytes } = await readUpload(http, MAX_PHOTO_MB);
    return savePhoto(context, caller, params.id, bytes);
  }),
  endpoint(collateralRoutes.photo, async ({ store }, { caller, params, query, http }) => {
    const { mediaType, bytes } = await getPhoto(store.db, caller.scope, params.id, query.photoId);
    http.reply.type(mediaType);
    return bytes;
  }),
];
