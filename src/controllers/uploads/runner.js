import { Problem, asShown } from '../../../domain/Problem.js';
import { isSamePlace } from '../../../domain/records/photos.js';
import { createJobs } from './jobs.js';
import { failure } from './steps.js';

const UPLOADS_AT_ONCE = 2;

/** Decides which step each photo takes next, and writes down how it went. */
export const createRunner = ({ ledger, steps, api, files, onError }) => {
  const jobs = createJobs({ onEnd: () => advance(), onError });
  // Aborted whenever the queue may not use the network.
  let connection = new AbortController();
  connection.abort();
  // Photos that could not be cleared away, until there is a reason to try again.
  const putOff = new Set();
  let stopped = false;

  const reportIfBug = error => error instanceof Problem || onError(error);

  const fail = async ({ id }, error) => {
    const { place, photoId, reserved } = ledger.get(id);
    reportIfBug(error);
    if (reserved) {
      // Only for teammates to see, so nothing waits for it or depends on it.
      api.report(place.projectId, photoId, 'failed').catch(reportIfBug);
    }
    await ledger.record(
      id,
      failure(asShown(error).message, error.code === 'data-loss'),
    );
  };

  const startAlone = (name, photo, work) =>
    jobs.start(name, [photo], signalOf => {
      const signal = signalOf(photo.id);
      return work(photo, signal).catch(
        error => signal.aborted || fail(photo, error),
      );
    });

  const prepare = async (photo, signal) => {
    const file = await steps.prepare(photo);
    if (!signal.aborted) {
      await ledger.record(photo.id, {
        ...file,
        picture: null,
        state: 'waiting',
      });
      await files.discard(photo.picture.uri).catch(onError);
    } else if (!stopped) {
      await files.remove(file.path);
    }
  };

  const reserve = photos =>
    jobs.start('reserve', photos, async signalOf => {
      const forEachWanted = settle =>
        Promise.all(
          photos.map(
            (photo, at) => signalOf(photo.id).aborted || settle(photo, at),
          ),
        );
      await steps.reserve(photos, connection.signal).then(
        changes =>
          forEachWanted((photo, at) => ledger.record(photo.id, changes[at])),
        error => forEachWanted(photo => fail(photo, error)),
      );
    });

  const upload = async (photo, signal) => {
    const showProgress = fraction => {
      const progress = Math.floor(fraction * 100) / 100;
      if (!signal.aborted && progress !== ledger.get(photo.id).progress) {
        ledger.show(photo.id, { progress });
      }
    };
    await ledger.record(photo.id, { state: 'uploading', started: true });
    await steps.send(photo, showProgress, signal);
    // The link is free for the next photo while this one is being confirmed.
    jobs.rename(photo.id, 'confirm');
    advance();
    if (!signal.aborted) {
      await steps.confirm(photo, signal);
    }
    if (!signal.aborted) {
      await ledger.record(photo.id, { state: 'sent' });
    }
  };

  const clearAway = async (photo, signal) => {
    await (photo.path
      ? files.remove(photo.path)
      : files.discard(photo.picture.uri));
    if (photo.state === 'removed' && photo.path) {
      await steps.release(photo, signal);
    }
    await ledger.drop(photo.id);
  };

  const clearAwayOrPutOff = photo =>
    jobs.start('clear', [photo], signalOf =>
      clearAway(photo, signalOf(photo.id)).catch(error => {
        putOff.add(photo.id);
        reportIfBug(error);
      }),
    );

  const advance = () => {
    if (stopped) {
      return;
    }
    const idle = (...states) =>
      ledger
        .all()
        .filter(({ id, state }) => states.includes(state) && !jobs.isBusy(id));

    // One at a time, as iOS decodes each picture at its full size.
    const [unprepared] = idle('preparing');
    if (unprepared && jobs.count('prepare') === 0) {
      startAlone('prepare', unprepared, prepare);
    }
    if (connection.signal.aborted) {
      return;
    }
    idle('sent', 'removed')
      .filter(({ id }) => !putOff.has(id))
      .forEach(clearAwayOrPutOff);

    // After any slot that is being freed, which may be the one that is needed.
    const unreserved = idle('waiting').filter(photo => !photo.reserved);
    if (
      unreserved.length > 0 &&
      jobs.count('reserve') + jobs.count('clear') === 0
    ) {
      reserve(
        unreserved.filter(photo =>
          isSamePlace(photo.place, unreserved[0].place),
        ),
      );
    }
    idle('waiting')
      .filter(photo => photo.reserved)
      .slice(0, UPLOADS_AT_ONCE - jobs.count('upload'))
      .forEach(photo => startAlone('upload', photo, upload));
  };

  const goOffline = () => {
    connection.abort();
    ledger
      .all()
      .filter(({ state }) => state !== 'preparing')
      .forEach(({ id }) => jobs.interrupt(id));
  };

  return {
    advance,
    interrupt: jobs.interrupt,
    goOffline,
    goOnline: () => {
      if (connection.signal.aborted) {
        connection = new AbortController();
      }
      putOff.clear();
      advance();
    },
    tryPutOffAgain: () => putOff.clear(),
    stop: () => {
      stopped = true;
      connection.abort();
      ledger.all().forEach(({ id }) => jobs.interrupt(id));
    },
  };
};
