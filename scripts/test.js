// Runs every check, even after one has failed. Arguments narrow the run: `npm test -- lint types`.
import { run, stop } from './run.js';

// Hermes's compiler is not shipped for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch.startsWith('arm') ? '--no-bytecode' : '';

const CHECKS = {
  lint: () => run('eslint . --max-warnings 0'),
  format: () => run('prettier --check .'),
  types: () => ['core', 'server', 'app', 'bench'].map((project) => run(`tsc -p ${project}`)).every(Boolean),
  unit: () => run('vitest run'),
  app: () => run('jest', { cwd: 'app' }),
  phones: () => run(`expo export -p ios -p android --output-dir ../dist/phones ${BYTECODE}`, { cwd: 'app' }),
  browser: () => run('npm run test:e2e'),
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
if (!names.every((name) => Object.hasOwn(CHECKS, name)))
  stop(`Name any of: ${Object.keys(CHECKS).join(', ')}`);

const failed = names.filter((name) => {
  console.log(`\n== ${name} ==`);
  return !CHECKS[name]();
});

console.log();
if (names.includes('unit') && !process.env.TEST_DATABASE_URL) {
  console.log("The server's tests on PostgreSQL were left out. Set TEST_DATABASE_URL to run them.");
}
console.log(`checks: ${names.length - failed.length} passed, ${failed.length} failed`);
if (failed.length > 0) stop(`Failed: ${failed.join(', ')}`);
