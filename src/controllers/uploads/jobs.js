/**
 * Tracks which photos something is being done for. Interrupting a photo aborts
 * its signal, after which its job must leave that photo alone. The photo stays
 * busy until the job has really ended, so two jobs never work on it at once.
 */
export const createJobs = ({ onEnd, onError }) => {
  const running = new Map();

  return {
    isBusy: id => running.has(id),

    count: name =>
      [...running.values()].filter(job => job.name === name).length,

    /** `work(signalOf)` starts at once. */
    start: (name, photos, work) => {
      for (const { id } of photos) {
        running.set(id, { name, controller: new AbortController() });
      }
      work(id => running.get(id).controller.signal)
        .catch(onError)
        .finally(() => {
          photos.forEach(({ id }) => running.delete(id));
          onEnd();
        });
    },

    rename: (id, name) => {
      running.get(id).name = name;
    },

    interrupt: id => running.get(id)?.controller.abort(),
  };
};
