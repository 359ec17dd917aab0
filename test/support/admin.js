import { execFile } from 'node:child_process';

/** Runs an operator command, as `npm run admin` does. */
export const runAdmin = (args, env) =>
  new Promise(resolve => {
    execFile(
      process.execPath,
      ['server/admin/main.js', ...args],
      { env: { ...process.env, ...env } },
      (error, stdout, stderr) =>
        resolve({ failed: Boolean(error), stdout, stderr }),
    );
  });
