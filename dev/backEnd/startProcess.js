import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 30_000;
const LINES_KEPT = 40;

const running = new Set();

export const stopProcesses = () =>
  Promise.all([...running].map(stop => stop()));

process.on('exit', stopProcesses);
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopProcesses().then(() => process.exit(130)));
}

/**
 * Starts a program, and resolves once it prints a line that holds `readyText`.
 * If it ends without being stopped, `failed` resolves to an Error with its last
 * lines.
 */
export const startProcess = async ({ name, command, args, env, readyText }) => {
  // In a group of its own, so that Ctrl-C reaches it once, through `stop`. A
  // second signal makes the Firebase CLI quit and leave its Java child behind.
  const child = spawn(command, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const lastLines = [];
  const report = what =>
    new Error([`${name} ${what}`, ...lastLines].join('\n'));

  const ended = new Promise(resolve => {
    child.on('error', error => resolve(`could not start: ${error.message}`));
    child.on('exit', (code, signal) =>
      resolve(`ended with ${signal ?? `code ${code}`}`),
    );
  }).finally(() => running.delete(stop));
  const failed = new Promise(resolve =>
    ended.then(how => child.killed || resolve(report(how))),
  );

  const stop = async (signal = 'SIGINT') => {
    if (!child.killed) {
      child.kill(signal);
    }
    const overdue = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await ended;
    clearTimeout(overdue);
  };
  running.add(stop);

  const readyLine = await new Promise((resolve, reject) => {
    failed.then(reject);
    setTimeout(() => reject(report('did not start')), START_TIMEOUT_MS).unref();
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        lastLines.push(line);
        lastLines.splice(0, lastLines.length - LINES_KEPT);
        if (line.includes(readyText)) {
          resolve(line);
        }
      });
    }
  });
  return { readyLine, failed, stop };
};
