import * as z from 'zod';
import { idField, shortTextField } from '../fields';
import { LIMITS } from '../limits';
import { mayChangeMedia, mediaLock } from '../permissions';
import type { Media, MediaOwner } from '../records/types';
import { fieldRefusal, Refusal } from '../refusal';
import { MEDIUMS, type Medium } from '../vocabulary';
import { editAsset } from './asset-writes';
import { defineCommand } from './define';
import { refuseUnless, type Work } from './work';

const MIME_HINT = 'Give a media type, such as image/jpeg.';
const mimeField = shortTextField.toLowerCase().regex(/^[\w.+-]+\/[\w.+-]+(;[ -~]*)?$/, MIME_HINT);

export function mediaContentPath(mediaId: string): string {
  return `/media/${mediaId}/content`;
}

export function mediaStoragePath(circuitId: string, mediaId: string): string {
  return `${circuitId}/${mediaId}`;
}

export function checkMediaSize(kind: Medium, sizeBytes: number): void {
  const limit = LIMITS.mediaBytes[kind];
  if (sizeBytes > limit)
    throw fieldRefusal('sizeBytes', `This ${kind} is over the limit of ${limit / 2 ** 20} MB.`, 'too_large');
}

export const createMedia = defineCommand({
  summary: 'Announce a photo, video, audio clip or file, and get the address to upload it to',
  route: 'POST /media',
  creates: true,
  audience: 'member',
  input: z.object({
    id: idField.optional(),
    circuitId: idField,
    kind: z.enum(MEDIUMS, 'Choose photo, video, audio or file.'),
    mime: mimeField,
    sizeBytes: z.int('Give the size in bytes.').positive('This file is empty.'),
    name: shortTextField.nullable().optional(),
  }),
  run(work, { id: clientId, kind, mime, sizeBytes, name = null }): Media & { uploadUrl: string } {
    checkMediaSize(kind, sizeBytes);
    const { id, circuitId } = work.identify('media', clientId);
    const media = work.insert('media', {
      id,
      circuitId,
      kind,
      name,
      storagePath: mediaStoragePath(circuitId, id),
      mime,
      sizeBytes,
      uploadState: 'pending',
      owner: null,
      ...work.authored(),
    });
    return { ...media, uploadUrl: mediaContentPath(id) };
  },
});

export const finishUpload = defineCommand({
  summary: 'Mark media as uploaded, with the type that its content showed',
  audience: 'member',
  input: z.object({ mediaId: idField, mime: mimeField }),
  run(work, { mediaId, mime }): Media {
    const media = work.require('media', mediaId);
    refuseUnless(mayChangeMedia(work.actor, media), 'Only the person who added this can upload it.');
    return media.uploadState === 'uploaded'
      ? media
      : work.update('media', media, { mime, uploadState: 'uploaded' });
  },
});

function detach(work: Work, { entity, id }: MediaOwner, mediaId: string): void {
  const without = (ids: string[]): string[] => ids.filter((held) => held !== mediaId);
  if (entity === 'action') {
    const action = work.require(entity, id);
    work.update(entity, action, { evidenceMediaIds: without(action.evidenceMediaIds) });
  } else if (entity === 'asset') {
    const asset = work.require(entity, id);
    editAsset(work, asset, { mediaIds: without(asset.mediaIds) });
  } else {
    const record = work.require(entity, id);
    work.update(entity, record, { mediaIds: without(record.mediaIds) });
  }
}

export const deleteMedia = defineCommand({
  summary: 'Delete media for good',
  route: 'DELETE /media/:mediaId',
  audience: 'member',
  input: z.object({ mediaId: idField }),
  run(work, { mediaId }): Media {
    const media = work.require('media', mediaId);
    refuseUnless(
      mayChangeMedia(work.actor, media),
      'Only the person who added this, or an Admin, can delete it.',
    );
    const lock = mediaLock(work.records, media);
    if (lock) throw new Refusal('locked', lock);
    if (media.owner) detach(work, media.owner, mediaId);
    work.remove('media', mediaId);
    return media;
  },
});
