// The scripts in this folder run before anything is installed, so they import only Node's own modules.
import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const inRoot = (...parts) => join(ROOT, ...parts);

/** Runs a command line, with the installed tools on the path, and tells whether it succeeded. */
export function run(command, { cwd = '.', env = {}, stdio = 'inherit' } = {}) {
  const { status, signal } = spawnSync(command, {
    shell: true,
    cwd: inRoot(cwd),
    stdio,
    env: {
      ...process.env,
      PATH: inRoot('node_modules', '.bin') + delimiter + process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });
  if (signal === 'SIGINT') process.exit(130);
  return status === 0;
}

export function stop(message) {
  console.error(message);
  process.exit(1);
}

/** Set-up writes to standard error alone, since programs read what `npm pack` prints. */
export function runOrStop(command, options) {
  if (!run(command, { stdio: ['ignore', 2, 2], ...options })) stop(`This failed: ${command}`);
}
