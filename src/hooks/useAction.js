import { useRef, useState } from 'react';
import { Problem, asShown } from '../../domain/Problem.js';
import useServices from './useServices.js';

/** Runs one job at a time, so a second tap does nothing, and keeps its failure. */
const useAction = () => {
  const { crashReporter } = useServices();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState(null);

  const run = async job => {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setProblem(null);
    try {
      await job();
    } catch (error) {
      if (!(error instanceof Problem)) {
        crashReporter.report(error);
      }
      setProblem(asShown(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  };

  return { run, busy, problem };
};

export default useAction;
