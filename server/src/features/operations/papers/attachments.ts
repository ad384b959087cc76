import { createHash } from 'node:crypto';
import {
  type Attachment,
  type AttachmentKind,
  fieldRefusal,
  found,
  MAX_ATTACHMENTS,
  Refusal,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import { inScope, type Scope } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { pictureTypeOf } from '../../base/pictures/media-type';
import { lockApplication } from '../applications/queries';
import { auditApplication } from '../applications/steps';

/** The caller has checked the application's scope. */
export function readAttachments(
  db: Db,
  applicationId: string,
): Promise<(Attachment & { digest: string | null })[]> {
  return db
    .selectFrom('attachments')
    .innerJoin('staff', 'staff.id', 'attachments.createdBy')
    .select(['attachments.id', 'kind', 'digest', 'attachments.createdAt', 'staff.name as createdByName'])
    .where('applicationId', '=', applicationId)
    .where('digest', 'is not', null)
    .orderBy('attachments.number')
    .execute();
}

export async function getAttachment(db: Db, scope: Scope, id: string): Promise<Row<'attachments'>> {
  const attachment = await db
    .selectFrom('attachments')
    .innerJoin('applications', 'applications.id', 'attachments.applicationId')
    .selectAll('attachments')
    .where('attachments.id', '=', id)
    .where(inScope(scope, 'applications'))
    .executeTakeFirst();
  return found(attachment, 'Photo');
}

export async function attachPhoto(
  context: Context,
  caller: Caller,
  applicationId: string,
  { kind, bytes }: { kind: AttachmentKind; bytes: Buffer },
): Promise<Attachment> {
  const mediaType = await pictureTypeOf(bytes);
  const digest = createHash('sha256').update(bytes).digest('hex');
  return makeChange(context, caller, async (change) => {
    const { tx, now: createdAt } = change;
    const application = await lockApplication(tx, caller.scope, applicationId);
    if (application.status === 'draft') throw new Refusal('conflict', 'Submit the application first');
    const attached = await readAttachments(tx, applicationId);
    const first = attached.find((photo) => photo.digest === digest);
    if (first) return first;
    if (attached.length >= MAX_ATTACHMENTS)
      throw fieldRefusal('file', `A loan keeps at most ${MAX_ATTACHMENTS} photos`, 'conflict');
    await tx
      .insertInto('attachments')
      .values({ id: newId(), applicationId, kind, digest, createdBy: caller.id, createdAt, mediaType, bytes })
      .execute();
    await auditApplication(change, application, { action: 'photo_added', after: { kind } });
    return found((await readAttachments(tx, applicationId)).at(-1), 'Photo');
  });
}

/** The picture is deleted, because one attached by mistake may be somebody else's ID. */
export function removeAttachment(
  context: Context,
  caller: Caller,
  id: string,
  reason: string,
): Promise<Record<string, never>> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const { applicationId, kind } = await getAttachment(tx, caller.scope, id);
    const application = await lockApplication(tx, caller.scope, applicationId);
    const { numUpdatedRows } = await tx
      .updateTable('attachments')
      .set({ digest: null, bytes: Buffer.alloc(0) })
      .where('id', '=', id)
      .where('digest', 'is not', null)
      .executeTakeFirst();
    if (numUpdatedRows > 0n)
      await auditApplication(change, application, { action: 'photo_removed', reason, before: { kind } });
    return {};
  });
}
