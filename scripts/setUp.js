// Installs and builds what is missing or out of date. Arguments narrow the build: `server`, `web`.
import { build, TARGETS } from './build.js';
import { install, INSTALLING } from './install.js';
import { stop } from './run.js';
import { undoGlobalLink } from './undoGlobalLink.js';

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19))
  stop(`Node.js 20.19 or later is needed, not ${process.version}.`);

const named = process.argv.slice(2);
if (!named.every((name) => Object.hasOwn(TARGETS, name)))
  stop(`Name any of: ${Object.keys(TARGETS).join(', ')}`);

if (!process.env[INSTALLING]) {
  undoGlobalLink();
  install();
  for (const name of named.length > 0 ? named : Object.keys(TARGETS)) await build(name);
}
