import type { MediaOwner } from '../records/types';
import { fieldRefusal } from '../refusal';
import type { Work } from './work';

/**
 * The owner's media ids with `added` after them. Naming media only ever adds it, so two devices that each add a
 * photo keep both, and one deleted meanwhile is passed over. An item has one owner: a finding's photo is no
 * evidence of the repair.
 */
export function attachMedia(work: Work, owner: MediaOwner, held: string[], added: string[] = []): string[] {
  const field = owner.entity === 'action' ? 'evidenceMediaIds' : 'mediaIds';
  const fresh = Array.from(new Set(added)).filter(
    (id) => !held.includes(id) && !work.records.wasDeleted('media', id),
  );
  for (const id of fresh) {
    const media = work.require('media', id, field);
    if (media.owner)
      throw fieldRefusal(
        field,
        `That ${media.kind} already belongs to another record. Add a new one.`,
        'locked',
      );
    work.update('media', media, { owner });
  }
  return fresh.length > 0 ? [...held, ...fresh] : held;
}

export function uploadedCount(work: Work, mediaIds: readonly string[]): number {
  return mediaIds.filter(
    (id) => work.context.onDevice || work.records.get('media', id)?.uploadState === 'uploaded',
  ).length;
}
