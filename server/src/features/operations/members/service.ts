import { fieldRefusal, type Membership, type memberRoutes, Refusal, type RouteRequest } from '@lending/core';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { requireAsSeen } from '../../../seen';
import { differences, recordAudit } from '../../base/audit/record';
import {
  addMembers,
  editMember,
  findMember,
  getMember,
  lockMember,
  nextMemberNo,
  requireSavingsOn,
  requireUnusedNumber,
} from '../../books/savings/members';
import { presentMembership } from '../../books/savings/queries';
import { lockClient } from '../../people/clients/queries';

type Body<Name extends 'join' | 'edit'> = NonNullable<RouteRequest<(typeof memberRoutes)[Name]>['body']>;

export async function makeMember(
  change: Change,
  { scope }: Caller,
  clientId: string,
  body: Body<'join'>,
): Promise<Membership> {
  const { tx, today } = change;
  await lockClient(tx, scope, clientId);
  requireSavingsOn(change.organization);
  const { joinedOn = today, ...details } = body;
  if (joinedOn > today) throw fieldRefusal('joinedOn', 'The date cannot be in the future');
  const former = await findMember(tx, scope, clientId);
  if (former && !former.leftOn) {
    if (!differences(former, body)) return presentMembership(tx, change, former);
    throw new Refusal('conflict', `This client is already member ${former.memberNo}`);
  }
  const memberNo = body.memberNo ?? former?.memberNo ?? (await nextMemberNo(change));
  await requireUnusedNumber(change, clientId, memberNo);
  if (former) await editMember(change, former, { ...details, leftOn: null });
  else await addMembers(change, [{ ...details, clientId, memberNo, joinedOn }]);
  const after = { ...details, memberNo };
  await recordAudit(change, { entity: 'client', entityId: clientId, action: 'made_member', after });
  return presentMembership(tx, change, await getMember(tx, scope, clientId));
}

export async function editMembership(
  change: Change,
  { scope }: Caller,
  clientId: string,
  { seen, ...edits }: Body<'edit'>,
): Promise<Membership> {
  const member = await lockMember(change.tx, scope, clientId);
  requireAsSeen(member, seen, edits);
  const edited = differences(member, edits);
  if (edited) {
    if (edits.memberNo) await requireUnusedNumber(change, clientId, edits.memberNo);
    await editMember(change, member, edited.after);
    await recordAudit(change, {
      entity: 'client',
      entityId: clientId,
      action: 'membership_edited',
      ...edited,
    });
  }
  return presentMembership(change.tx, change, { ...member, ...edited?.after });
}
