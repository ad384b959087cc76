import { MAX_PHOTO_MB, paperRoutes, Refusal } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { readUpload } from '../../../http/upload';
import { getApplication } from '../applications/queries';
import { attachPhoto, getAttachment, readAttachments, removeAttachment } from './attachments';
import { editWording, getWording } from './wording';

export const paperEndpoints: Endpoint[] = [
  endpoint(paperRoutes.wording, ({ store }, { caller }) => getWording(store.db, caller.scope.orgId)),
  endpoint(paperRoutes.editWording, (context, { caller, body }) => editWording(context, caller, body)),
  endpoint(paperRoutes.attachments, async ({ store: { db } }, { caller, params }) => {
    const { id } = await getApplication(db, caller, params.id);
    return { items: await readAttachments(db, id) };
  }),
  endpoint(paperRoutes.attach, async (context, { caller, params, query, http }) => {
    await getApplication(context.store.db, caller, params.id);
    const { bytes } = await readUpload(http, MAX_PHOTO_MB);
    return attachPhoto(context, caller, params.id, { kind: query.kind, bytes });
  }),
  endpoint(paperRoutes.photo, async ({ store }, { caller, params, http }) => {
    const { digest, mediaType, bytes } = await getAttachment(store.db, caller.scope, params.id);
    if (!digest) throw new Refusal('not_found', 'This photo was deleted');
    http.reply.type(mediaType);
    return bytes;
  }),
  endpoint(paperRoutes.detach, (context, { caller, params, body }) =>
    removeAttachment(context, caller, params.id, body.reason),
  ),
];
