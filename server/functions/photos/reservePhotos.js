import { z } from 'zod';
import { idField, optional } from '../../../domain/fields.js';
import { requireKept } from '../../../domain/records/checkSave.js';
import {
  PHOTOS_PER_ROOM,
  holderOf,
  storageKeyOf,
} from '../../../domain/records/photos.js';
import { requireProjectAccess } from '../../common/access.js';
import { db, recordsOf, serverTime } from '../../common/firebase.js';
import { callable } from '../callable.js';
import { retiredPhotosOf } from './discardPhoto.js';
import { holderRef, photosOfHolder } from './settleHolder.js';

const MAX_PER_CALL = 50;
// Of several phones that add to one room at once, one gets through per round.
const UNDER_CONTENTION = { maxAttempts: 15 };

const pixels = z.int().min(1).max(20_000);
const photoSchema = z.object({
  id: idField,
  width: pixels,
  height: pixels,
  // How long ago it was chosen. An age holds even if the phone's clock is wrong.
  ageMs: z.number().min(0).max(1e12).default(0),
});

const inputSchema = z
  .object({
    projectId: idField,
    roomId: optional(idField),
    pointId: optional(idField),
    photos: z.array(photoSchema).min(1).max(MAX_PER_CALL),
  })
  .refine(
    ({ roomId, pointId }) => !roomId !== !pointId,
    'Name either a room or a point',
  )
  .refine(
    ({ photos }) => new Set(photos.map(({ id }) => id)).size === photos.length,
    'Each photo needs an id of its own',
  );

const newRecord = (member, place, { id, width, height, ageMs }, turn) => ({
  ...place,
  storageKey: storageKeyOf(place.projectId, id),
  width,
  height,
  uploadState: 'pending',
  progress: 0,
  // Orders a room's photos as they were picked, and a point's by when.
  createdAt: new Date(Date.now() + turn - (place.pointId ? ageMs : 0)),
  ownerId: member.userId,
  ownerName: member.displayName,
  updatedBy: member.userId,
  updatedAt: serverTime(),
});

const reserve = async (transaction, member, { photos, ...place }) => {
  const readAll = collection =>
    transaction.getAll(...photos.map(({ id }) => collection.doc(id)));
  const [holder, held, existing, retirements] = await Promise.all([
    transaction.get(holderRef(place)),
    transaction.get(photosOfHolder(place)),
    readAll(recordsOf(place.projectId, 'photos')),
    readAll(retiredPhotosOf(place.projectId)),
  ]);
  requireKept(holderOf(place).kind, holder.data());

  const isCallersHere = id =>
    held.docs.some(
      photo => photo.id === id && photo.get('ownerId') === member.userId,
    );
  // A point's new photo waits beside its old one, which it replaces on arrival.
  let freeSlots = place.roomId ? PHOTOS_PER_ROOM - held.size : 1;
  const accepted = [];
  const retired = [];

  for (const [turn, photo] of photos.entries()) {
    if (retirements[turn].exists) {
      retired.push(photo.id);
    } else if (isCallersHere(photo.id)) {
      accepted.push(photo.id);
    } else if (!existing[turn].exists && freeSlots > 0) {
      transaction.create(
        existing[turn].ref,
        newRecord(member, place, photo, turn),
      );
      accepted.push(photo.id);
      freeSlots -= 1;
    }
  }
  return { accepted, retired };
};

export const reservePhotos = callable(inputSchema, async (callerId, input) => {
  const member = await requireProjectAccess(db, callerId, input.projectId);
  return db.runTransaction(
    transaction => reserve(transaction, member, input),
    UNDER_CONTENTION,
  );
});
