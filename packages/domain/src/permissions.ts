import type { Records } from './records/store';
import type {
  Action,
  AnyRecord,
  Entity,
  Finding,
  Incident,
  Media,
  Member,
  RouteLeg,
  Walk,
} from './records/types';
import type { ActionStatus, Role } from './vocabulary';

export interface Actor {
  userId: string;
  role: Role;
}

export function activeMember(records: Records, userId: string): Member | undefined {
  return records.related('membersByUser', userId).find(({ status }) => status === 'active');
}

/** Assets, members, sectors, outline, imports, reports, and the Admin's part in actions. */
export function mayManage({ role }: Pick<Actor, 'role'>): boolean {
  return role === 'admin';
}

/** Set condition, report findings, walk, create actions and read draft walks. */
export function mayInspect({ role }: Pick<Actor, 'role'>): boolean {
  return role === 'admin' || role === 'inspector';
}

export function mayBeAssigned({ role, status }: Member): boolean {
  return status === 'active' && role !== 'viewer';
}

function ownsOrManages(actor: Actor, ownerId: string | null): boolean {
  return mayManage(actor) || actor.userId === ownerId;
}

/** Neither verified nor declined. Counts, the Open tab and the archive guard share this meaning. */
export function isOpenAction({ status }: Action): boolean {
  return status !== 'verified' && status !== 'declined';
}

export function mayWorkOn(actor: Actor, action: Action): boolean {
  return actor.role !== 'viewer' && ownsOrManages(actor, action.assigneeId);
}

export function mayEditAction(actor: Actor, action: Action): boolean {
  return mayInspect(actor) && ownsOrManages(actor, action.createdBy);
}

export const NEXT_STATUSES: Record<ActionStatus, readonly ActionStatus[]> = {
  open: ['accepted', 'declined'],
  accepted: ['in_progress', 'declined'],
  in_progress: ['completed'],
  completed: ['verified', 'in_progress'],
  verified: [],
  declined: [],
};

/** The states to which this person may move the action now. */
export function movesFor(actor: Actor, action: Action): readonly ActionStatus[] {
  const allowed = action.status === 'completed' ? mayManage(actor) : mayWorkOn(actor, action);
  return allowed ? NEXT_STATUSES[action.status] : [];
}

export function takesEvidence(action: Action): boolean {
  return isOpenAction(action) && action.status !== 'completed';
}

export function mayRunWalk(actor: Actor, walk: Walk): boolean {
  return mayInspect(actor) && ownsOrManages(actor, walk.inspectorId);
}

export function isFindingLocked(records: Records, { walkId }: Finding): boolean {
  return walkId !== null && records.get('walk', walkId)?.status === 'published';
}

export function mayEditFinding(actor: Actor, finding: Finding): boolean {
  return mayInspect(actor) && ownsOrManages(actor, finding.createdBy);
}

export function mayEditIncident(actor: Actor, incident: Incident): boolean {
  return ownsOrManages(actor, incident.createdBy);
}

export function mayChangeMedia(actor: Actor, media: Media): boolean {
  return ownsOrManages(actor, media.createdBy);
}

/** Why nobody may delete this item, if so. An upload that never arrived is no record, and can always go. */
export function mediaLock(records: Records, { owner, uploadState }: Media): string | null {
  if (!owner || uploadState !== 'uploaded') return null;
  const finding = owner.entity === 'finding' ? records.get('finding', owner.id) : undefined;
  if (finding && isFindingLocked(records, finding))
    return 'It belongs to a published walk, so it cannot be deleted.';
  const status = owner.entity === 'action' ? records.get('action', owner.id)?.status : undefined;
  return status === 'completed' || status === 'verified'
    ? 'It is the evidence of a finished action, so it cannot be deleted.'
    : null;
}

/** The one visibility rule, for lists, `changes`, the socket and the audit log. `record` is null once it is deleted. */
export function maySee(records: Records, role: Role, entity: Entity, record: AnyRecord | null): boolean {
  switch (entity) {
    case 'gripReadings':
      return false;
    case 'report':
      return mayManage({ role });
    case 'walk':
    case 'routeLeg':
    case 'sectorCheck': {
      const walkId = entity === 'walk' ? record?.id : (record as RouteLeg | null)?.walkId;
      return (
        mayInspect({ role }) || (walkId !== undefined && records.get('walk', walkId)?.status === 'published')
      );
    }
    default:
      return true;
  }
}
