const OUTCOMES_KEPT = 50;
const DONE_WITH = ['sent', 'removed'];

/**
 * The queue's photos, in memory and on the shelf. A photo has:
 *
 * - `id`, its own for good, and `photoId`, that of its record on the server;
 * - `place`: `{ projectId, roomId or pointId, name }`;
 * - `picture`, the picked file, until `path`, `width` and `height` replace it;
 * - `state`: preparing, waiting, uploading, failed (with a `reason`, and
 *   `hopeless` if no retry can help), then sent or removed until it is cleared away;
 * - `reserved` once it has a slot, and `started` once any of it may have been sent.
 */
export const openLedger = async (shelf, onChange) => {
  const saved = Object.values(await shelf.readAll());
  const photos = new Map(
    saved.sort((a, b) => a.turn - b.turn).map(photo => [photo.id, photo]),
  );
  let lastTurn = saved.at(-1)?.turn ?? 0;
  let lastDropped = [];

  const all = () => [...photos.values()];
  const isDoneWith = ({ state }) => DONE_WITH.includes(state);

  // `outcomes` lets a gallery be right before its listener has heard.
  const announce = () =>
    onChange({
      photos: all().filter(photo => !isDoneWith(photo)),
      outcomes: Object.fromEntries(
        [...lastDropped, ...all().filter(isDoneWith)].map(
          ({ photoId, state }) => [photoId, state],
        ),
      ),
    });

  const show = (id, change) => {
    photos.set(id, { ...photos.get(id), ...change });
    announce();
  };

  const record = (id, change) => {
    show(id, change);
    const photo = photos.get(id);
    // An upload that a killed app leaves behind goes on at the next start.
    const state = photo.state === 'uploading' ? 'waiting' : photo.state;
    return shelf.write({ [id]: { ...photo, state, progress: 0 } });
  };

  announce();
  return {
    all,
    get: id => photos.get(id),
    /** Changes a photo in memory only. */
    show,
    record,
    add: photo => record(photo.id, { ...photo, turn: ++lastTurn }),
    drop: id => {
      lastDropped = [photos.get(id), ...lastDropped].slice(0, OUTCOMES_KEPT);
      photos.delete(id);
      announce();
      return shelf.remove(id);
    },
  };
};
