import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 20_000;
const LINES_KEPT = 40;

/**
 * Starts a program, and resolves once it prints a line that holds `readyText`.
 * `ended` resolves to an Error that tells how it ended, with its last lines.
 */
export const startProcess = async ({
  name,
  command,
  args,
  env,
  readyText,
  onLine,
}) => {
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

  const interrupt = () => child.killed || child.kill('SIGINT');
  process.on('exit', interrupt);

  const ended = new Promise(resolve => {
    child.on('error', error => resolve(report(`failed: ${error.message}`)));
    child.on('exit', (code, signal) =>
      resolve(report(`ended with ${signal ?? `code ${code}`}`)),
    );
  }).finally(() => process.off('exit', interrupt));

  const stop = async () => {
    interrupt();
    const overdue = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await ended;
    clearTimeout(overdue);
  };

  await new Promise((resolve, reject) => {
    ended.then(reject);
    setTimeout(() => reject(report('did not start')), START_TIMEOUT_MS).unref();
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        lastLines.push(line);
        lastLines.splice(0, lastLines.length - LINES_KEPT);
        onLine?.(line);
        if (line.includes(readyText)) {
          resolve();
        }
      });
    }
  });
  return { pid: child.pid, ended, stop };
};
