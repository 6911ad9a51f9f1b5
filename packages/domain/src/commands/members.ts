import * as z from 'zod';
import { emailField, idField } from '../fields';
import { isOpenAction, mayBeAssigned } from '../permissions';
import type { Member } from '../records/types';
import { fieldRefusal, Refusal } from '../refusal';
import { ROLES } from '../vocabulary';
import { defineCommand } from './define';
import { noSuchCircuit, type Work } from './work';

const roleField = z.enum(ROLES, 'Choose a role.');

function memberWithEmail(work: Work, email: string): Member | undefined {
  return work.records.all('member').find((member) => member.email === email);
}

function changeMember(work: Work, memberId: string, fields: Partial<Member>): Member {
  const member = work.require('member', memberId);
  if (member.status === 'removed') throw new Refusal('not_found', 'That member has been removed.');
  const changed = work.update('member', member, fields);
  if (!work.records.all('member').some(({ role, status }) => role === 'admin' && status === 'active')) {
    throw new Refusal('last_admin', 'A circuit must keep one Admin. Make someone else an Admin first.');
  }
  if (mayBeAssigned(member) && !mayBeAssigned(changed)) {
    const theirs = work.records
      .all('action')
      .filter((action) => action.assigneeId === member.userId && isOpenAction(action));
    for (const action of theirs) work.update('action', action, { assigneeId: null });
  }
  return changed;
}

export const inviteMember = defineCommand({
  summary: 'Invite someone by e-mail',
  route: 'POST /circuits/:circuitId/members',
  creates: true,
  needsConnection: true,
  audience: 'admin',
  input: z.object({ id: idField.optional(), email: emailField, role: roleField }),
  run(work, { id, email, role }): Member {
    const known = memberWithEmail(work, email);
    if (!known)
      return work.insert('member', {
        ...work.identify('member', id),
        userId: null,
        email,
        name: null,
        role,
        status: 'invited',
      });
    if (known.status !== 'removed')
      throw fieldRefusal('email', `${email} is already a member.`, 'already_member');
    return work.update('member', known, { role, status: 'invited' });
  },
});

export const changeRole = defineCommand({
  summary: "Change a member's role",
  route: 'PATCH /circuits/:circuitId/members/:memberId',
  needsConnection: true,
  audience: 'admin',
  input: z.object({ memberId: idField, role: roleField }),
  run: (work, { memberId, role }) => changeMember(work, memberId, { role }),
});

export const removeMember = defineCommand({
  summary: 'Remove a member, keeping their history',
  route: 'DELETE /circuits/:circuitId/members/:memberId',
  needsConnection: true,
  audience: 'admin',
  input: z.object({ memberId: idField }),
  run: (work, { memberId }) => changeMember(work, memberId, { status: 'removed' }),
});

export const joinCircuit = defineCommand({
  summary: "Take up an invitation, and bring the member's name up to date with their account",
  audience: 'account',
  input: z.object({}),
  run(work): Member {
    const { id: userId, email, name } = work.context.account;
    const member = memberWithEmail(work, email);
    if (!member || member.status === 'removed') throw noSuchCircuit();
    return work.update('member', member, { userId, name, status: 'active' });
  },
});
