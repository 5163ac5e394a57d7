import { existsSync, readFileSync } from 'node:fs';
import { inRoot, run, runOrStop } from './run.js';

/** Set while `npm ci` runs, whose `prepare` would otherwise start the set-up again. */
export const INSTALLING = 'INVESTMENT_CONSOLIDATION_INSTALLING';

const packagesIn = (lockfile) =>
  existsSync(inRoot(lockfile)) ? JSON.parse(readFileSync(inRoot(lockfile), 'utf8')).packages : {};

/** npm writes its record of node_modules last, so an interrupted install leaves none. */
function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(([path, { version, optional }]) => {
    if (!path.includes('node_modules/')) return true;
    return path in installed ? installed[path].version === version && existsSync(inRoot(path)) : optional;
  });
}

// The flags undo what an outer `npm install -g` or `npm pack --dry-run` hands down in the environment.
const npm = (command) =>
  runOrStop(`npm ${command} --global=false --dry-run=false`, { env: { [INSTALLING]: '1' } });

export function install() {
  if (!isInstalled()) {
    console.error('Installing the dependencies. This takes a few minutes, once.');
    npm('ci --include=dev');
  }
  if (!run(`node -e "require('better-sqlite3')(':memory:')"`, { stdio: 'ignore' })) {
    console.error('Building SQLite for this version of Node.js.');
    npm('rebuild better-sqlite3');
  }
}
