import { chmod, readFile, rm } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';

import { build } from 'esbuild';

/** Our workspaces are TypeScript source and go into the bundle; other packages are installed beside it. */
const onlyOurWorkspaces = {
  name: 'only-our-workspaces',
  setup: ({ onResolve }) =>
    onResolve({ filter: /^[^.]/ }, ({ path, kind }) =>
      kind === 'entry-point' || path.startsWith('@outlet-link/')
        ? undefined
        : { external: true },
    ),
};

/** Each module keeps its own address, so it finds migrations and other files as it does from source. */
const sourceAddresses = outdir => ({
  name: 'source-addresses',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const source = JSON.stringify(
        relative(outdir, path).replaceAll(sep, '/'),
      );
      const contents = (await readFile(path, 'utf8')).replaceAll(
        'import.meta.url',
        `new URL(${source}, import.meta.url).href`,
      );
      return { contents, loader: 'ts' };
    }),
});

export async function buildCommand(root, outdir = join(root, 'dist')) {
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: { 'outlet-link': './packages/cli/src/index.ts' },
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    plugins: [onlyOurWorkspaces, sourceAddresses(outdir)],
  });
  await chmod(join(outdir, 'outlet-link.js'), 0o755);
}
