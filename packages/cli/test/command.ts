import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { freePort } from '@outlet-link/server/testing';

import { buildCommand } from '../../../scripts/buildCommand.js';

export const root = fileURLToPath(new URL('../../..', import.meta.url));

type Env = Record<string, string | undefined>;

/** The command as it is shipped, run in a folder of its own with no settings but a free port. */
export async function openOffice() {
  const cache = join(root, 'node_modules/.cache');
  await mkdir(cache, { recursive: true });
  const bundle = await mkdtemp(join(cache, 'command-'));
  await buildCommand(root, bundle);
  const folder = await mkdtemp(join(tmpdir(), 'outlet-link-office-'));
  const port = await freePort();
  const running = new Set<{ stop(): Promise<unknown> }>();

  function launch(args: string[], env: Env) {
    const child = spawn(
      process.execPath,
      [join(bundle, 'outlet-link.js'), ...args],
      { cwd: folder, env: { PORT: String(port), ...env } },
    );
    const output = { stdout: '', stderr: '' };
    for (const name of ['stdout', 'stderr'] as const) {
      child[name]
        .setEncoding('utf8')
        .on('data', text => (output[name] += text));
    }
    const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
    const stop = () => (child.kill(), ended);
    running.add({ stop });
    return { child, output, ended, stop };
  }

  return {
    folder,
    url: `http://127.0.0.1:${port}`,
    /** Lines of progress are left out, since they depend on the machine's speed. */
    async run(args: string[], env: Env = {}) {
      const result = await launch(args, env).ended;
      const progress = /^(Checked|Saving:|Sent) .*…\n/gm;
      return { ...result, stderr: result.stderr.replace(progress, '') };
    },
    /** Resolves once the server has printed its address. */
    async serve(args: string[] = [], env: Env = {}) {
      const { child, output, ended, stop } = launch(['serve', ...args], env);
      await new Promise((resolve, reject) => {
        child.stdout.on('data', text => / is at /.test(text) && resolve(text));
        ended.then(({ stderr }) => reject(new Error(stderr)));
      });
      return { pid: child.pid, output, stop };
    },
    async close() {
      await Promise.all([...running].map(({ stop }) => stop()));
      for (const path of [folder, bundle]) await rm(path, { recursive: true });
    },
  };
}

export type Office = Awaited<ReturnType<typeof openOffice>>;
