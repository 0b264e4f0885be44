import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const stamps = join(root, '.built');
const notSource = /^(\..*|node_modules|dist|android|ios|test|.*\.test\.tsx?)$/;

const parts = {
  command: {
    sources: ['packages', 'package.json', 'scripts'],
    output: 'dist/outlet-link.js',
    build: async () => (await import('./buildCommand.js')).buildCommand(root),
  },
  app: {
    sources: ['mobile', 'scripts'],
    settings: /^EXPO_PUBLIC_/,
    output: 'mobile/dist/index.html',
    build: () =>
      npm('Building the app; this takes a minute or two', 'run build:app'),
  },
};

const readIfThere = file =>
  existsSync(file) ? readFileSync(file, 'utf8') : undefined;

/** Its output goes to standard error, since standard output may be an export. */
function npm(announcement, command) {
  console.error(`${announcement}…`);
  // As `prepare`, this inherits the flags of the npm command around it, which must not apply here.
  const flags = '--global=false --dry-run=false --json=false';
  const { status } = spawnSync(`npm ${flags} ${command}`, {
    cwd: root,
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  if (status === 0) return;
  console.error(`\`npm ${command}\` failed. Run it by itself to see why.`);
  process.exit(status ?? 1);
}

/** Whether every package of the lock file is there in its version, whoever installed it. */
function isInstalled() {
  const lock = JSON.parse(readFileSync(join(root, 'package-lock.json')));
  return Object.entries(lock.packages).every(([folder, locked]) => {
    if (!folder.includes('node_modules/')) return true;
    const manifest = readIfThere(join(root, folder, 'package.json'));
    if (!manifest) return locked.optional || locked.peer;
    return locked.link || JSON.parse(manifest).version === locked.version;
  });
}

function install() {
  const unfinished = join(stamps, 'installing');
  if (!existsSync(unfinished) && isInstalled()) return;
  writeFileSync(unfinished, '');
  npm(
    'Installing packages',
    'ci --include=dev --ignore-scripts --no-audit --no-fund',
  );
  rmSync(unfinished);
}

function filesIn(path) {
  if (notSource.test(basename(path))) return [];
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .sort()
    .flatMap(name => filesIn(join(path, name)));
}

function fingerprintOf({ sources, settings }) {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', 'domain', ...sources].flatMap(
    filesIn,
  )) {
    hash.update(file).update(readFileSync(join(root, file)));
  }
  for (const [name, value] of Object.entries(process.env).sort()) {
    if (settings?.test(name)) hash.update(`${name}=${value}`);
  }
  return hash.digest('hex');
}

export async function makeReady(names) {
  mkdirSync(stamps, { recursive: true });
  install();
  for (const name of names) {
    const part = parts[name];
    const stamp = join(stamps, name);
    const fingerprint = fingerprintOf(part);
    const isFresh = readIfThere(stamp) === fingerprint;
    if (isFresh && existsSync(join(root, part.output))) continue;
    rmSync(stamp, { force: true });
    await part.build();
    writeFileSync(stamp, fingerprint);
  }
}
