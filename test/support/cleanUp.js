const jobs = [];

/** Runs `job` when the current test ends, later jobs first. */
export const afterThisTest = job => {
  jobs.push(job);
};

afterEach(async () => {
  while (jobs.length > 0) {
    await jobs.pop()();
  }
});
