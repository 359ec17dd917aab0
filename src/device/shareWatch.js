/**
 * Lets any number of watchers share one `watch(onFix, onError) → stop`.
 *
 * The geolocation library numbers its watches by counting them, so once the
 * first of two has stopped, the next takes the id of the one still running.
 */
export const shareWatch = watch => {
  const watchers = new Set();
  let stop = null;

  const tell = event => value =>
    [...watchers].forEach(watcher => watcher[event](value));

  return (onFix, onError) => {
    const watcher = { onFix, onError };
    watchers.add(watcher);
    // Android says that location is off or denied only as a watch starts, and
    // that watch then stays dead, so each newcomer starts it anew.
    stop?.();
    stop = watch(tell('onFix'), tell('onError'));

    return () => {
      if (watchers.delete(watcher) && watchers.size === 0) {
        stop();
        stop = null;
      }
    };
  };
};
