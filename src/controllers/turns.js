/** A function that runs the jobs it is given one at a time, in order. */
export const createTurns = () => {
  let previous = Promise.resolve();
  return job => {
    const result = previous.then(job);
    previous = Promise.allSettled([result]);
    return result;
  };
};
