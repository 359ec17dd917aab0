import throttle from 'lodash.throttle';

const SAVE_EVERY_MS = 3000;

// `loaded`: the rows are real, be they from the phone or the server.
// `fresh`: the server has confirmed them since the list was opened.
const UNKNOWN = { rows: [], loaded: false, fresh: false, problem: null };

/**
 * A list that shows the phone's copy at once, then follows the server. It
 * listens, and holds rows in memory, only while someone is subscribed.
 */
export const createLiveList = ({ watch, openCopy, onError }) => {
  const listeners = new Set();
  let state = UNKNOWN;
  let stop;

  const publish = next => {
    state = next;
    listeners.forEach(listener => listener());
  };

  const start = () => {
    const copy = openCopy();
    const saveSoon = throttle(
      rows => copy.save(rows).catch(onError),
      SAVE_EVERY_MS,
    );
    let stopWatching;
    let isStopped = false;

    const onRows = rows => {
      publish({ ...UNKNOWN, rows, loaded: true, fresh: true });
      saveSoon(rows);
    };
    const onProblem = problem => publish({ ...UNKNOWN, problem });

    copy
      .load()
      .catch(error => {
        onError(error);
        return null;
      })
      .then(known => {
        if (isStopped) {
          return;
        }
        stopWatching = watch(onRows, onProblem, known);
        if (known) {
          publish({ ...UNKNOWN, rows: known, loaded: true });
        }
      });

    stop = () => {
      isStopped = true;
      stopWatching?.();
      saveSoon.flush();
      saveSoon.cancel();
      publish(UNKNOWN);
    };
  };

  return {
    getState: () => state,

    subscribe: listener => {
      listeners.add(listener);
      if (listeners.size === 1) {
        start();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stop();
        }
      };
    },

    retry: () => {
      stop();
      start();
    },
  };
};
