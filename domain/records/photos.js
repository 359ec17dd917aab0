export const PHOTOS_PER_ROOM = 7;
export const PHOTO_FORMAT = { longEdge: 2048, quality: 0.8 };

export const storageKeyOf = (projectId, photoId) =>
  `${projectId}/${photoId}.jpg`;

/** The room or the point that a photo belongs to. */
export const holderOf = ({ roomId, pointId }) =>
  roomId
    ? { kind: 'rooms', field: 'roomId', id: roomId }
    : { kind: 'points', field: 'pointId', id: pointId };

export const isSamePlace = (a, b) =>
  a.projectId === b.projectId && holderOf(a).id === holderOf(b).id;
