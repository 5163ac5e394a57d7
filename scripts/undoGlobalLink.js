import { existsSync, readdirSync, realpathSync, renameSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

/**
 * For `npm install -g <git URL>`, npm prepares a temporary clone with an inner install that inherits `-g`.
 * That one sets the half-made installation aside and links the clone, soon to be deleted, in its place.
 */
export function undoGlobalLink() {
  const prefix = process.env.npm_config_global_prefix;
  const name = process.env.npm_package_name;
  const inGitClone = process.env._PACOTE_NO_PREPARE_;
  if (!inGitClone || !prefix || !name) return;
  const modules = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules');
  const link = join(modules, name);
  if (!existsSync(link) || realpathSync(link) !== realpathSync(ROOT)) return;
  const setAside = readdirSync(modules).filter((entry) => entry.startsWith(`.${name}-`));
  if (setAside.length !== 1) return;
  unlinkSync(link);
  renameSync(join(modules, setAside[0]), link);
}
