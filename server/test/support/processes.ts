import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

/** Runs the command from its source, as a process of its own. */
export function runCommand(env: Record<string, string>, ...operands: string[]) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...operands], { env });
  const run = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (run.output += chunk));
  return run;
}

export async function startProcess(env: Record<string, string>) {
  const run = runCommand(env);
  const url = await new Promise<string>((resolve, reject) => {
    run.child.stdout.on('data', () => {
      const listening = /Listening on (\S+)\n/.exec(run.output);
      if (listening) resolve(listening[1]);
    });
    run.exitCode.then(() => reject(new Error(run.output)));
  });
  return {
    url,
    output: () => run.output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      run.child.kill(signal);
      return run.exitCode;
    },
  };
}
