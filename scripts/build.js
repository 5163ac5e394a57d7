import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join, relative } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { inRoot, ROOT, runOrStop } from './run.js';

const SHARED_INPUTS = ['package-lock.json', 'scripts/build.js', 'core/src'];
const NOT_INPUT = /^(\..*|node_modules|test|dist|ios|android)$/;
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf)$/;

const filesUnder = (path, skipped) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => (skipped?.test(name) ? [] : filesUnder(join(path, name), skipped)))
    : [path];

/** By content, since a checkout or a copy changes files' times. */
function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesUnder(inRoot(input), NOT_INPUT))) {
    hash.update(`${relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function bundleServer(folder) {
  const esbuild = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(inRoot('package.json'), 'utf8'));
  await esbuild.build({
    absWorkingDir: ROOT,
    entryPoints: ['server/src/main.ts'],
    outdir: folder,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: [...Object.keys(dependencies), 'pg-native'],
    // The bundled CommonJS packages call `require`.
    banner: { js: `const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);` },
  });
}

function exportWebApp(folder) {
  // The web app calls the server that serves it. Metro's cache keeps the variables that it inlined, so
  // this build has a cache of its own, which a phone build's address never reaches.
  const cache = inRoot('node_modules', '.cache', 'web-build');
  mkdirSync(cache, { recursive: true });
  runOrStop(`expo export -p web --output-dir ${relative(inRoot('app'), folder)}`, {
    cwd: 'app',
    env: {
      EXPO_PUBLIC_API_URL: undefined,
      EXPO_NO_DOTENV: '1',
      NODE_ENV: 'production',
      TMPDIR: cache,
      TEMP: cache,
    },
  });
  for (const file of filesUnder(folder).filter((path) => COMPRESSIBLE.test(path))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes));
  }
}

export const TARGETS = {
  server: { inputs: ['server/src'], make: bundleServer },
  web: { inputs: ['app'], make: exportWebApp },
};

/** Builds dist/<name> if it is missing or out of date. A failed build leaves the last one in place. */
export async function build(name) {
  const { inputs, make } = TARGETS[name];
  const [folder, draft, stampFile] = ['', '.draft', '.stamp'].map((suffix) => inRoot('dist', name + suffix));
  const stamp = fingerprint([...SHARED_INPUTS, ...inputs]);
  if (existsSync(folder) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  console.error(`Building dist/${name}.`);
  rmSync(draft, { recursive: true, force: true });
  await make(draft);
  rmSync(folder, { recursive: true, force: true });
  renameSync(draft, folder);
  writeFileSync(stampFile, stamp);
}
