import { PHOTOS_PER_ROOM, holderOf, isSamePlace } from './records/photos.js';

/**
 * The photos of one room or point, in the order picked: its Photo `records`,
 * joined with what this phone's queue holds. A tile has the `queued` photo, or
 * else the `record`, which is `uploaded` or waits on another phone.
 */
export const galleryOf = ({
  place,
  records,
  uploads: { photos, outcomes },
}) => {
  const { field, id } = holderOf(place);
  const queuedHere = photos.filter(photo => isSamePlace(photo.place, place));
  const queuedTile = queued => ({
    id: queued.photoId,
    queued,
    uploaded: false,
  });

  const reserved = records
    .filter(record => record[field] === id && outcomes[record.id] !== 'removed')
    .sort((a, b) => a.createdAt - b.createdAt)
    .map(record => {
      const queued = queuedHere.find(({ photoId }) => photoId === record.id);
      const uploaded =
        record.uploadState === 'uploaded' || outcomes[record.id] === 'sent';
      return queued ? queuedTile(queued) : { id: record.id, record, uploaded };
    });
  const unreserved = queuedHere.filter(
    ({ photoId }) => !reserved.some(tile => tile.id === photoId),
  );
  const tiles = [...reserved, ...unreserved.map(queuedTile)];

  return {
    tiles,
    counter: `${tiles.filter(tile => tile.uploaded).length}/${PHOTOS_PER_ROOM}`,
    freeSlots: Math.max(0, PHOTOS_PER_ROOM - tiles.length),
  };
};

export const onlySoManyFit = freeSlots =>
  freeSlots === 1
    ? 'Only 1 more photo fits'
    : `Only ${freeSlots} more photos fit`;
