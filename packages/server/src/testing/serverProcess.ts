import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { freePort } from './ports';

const source = fileURLToPath(
  new URL('../../../cli/src/index.ts', import.meta.url),
);

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends the signal and gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const answers = (url: string) =>
  fetch(`${url}/health`).then(
    reply => reply.ok,
    () => false,
  );

/**
 * Runs `outlet-link serve` with these settings and no others, logging to a file.
 * If it exits instead of serving, this throws what it printed as its error.
 */
export async function startServerProcess(
  settings: Record<string, string>,
  command = ['--import', 'tsx', source],
): Promise<ServerProcess> {
  const port = settings.PORT ?? String(await freePort());
  const logDir = await mkdtemp(join(tmpdir(), 'outlet-link-log-'));
  const log = await open(join(logDir, 'server.log'), 'w');
  const child = spawn(process.execPath, [...command, 'serve'], {
    env: { PATH: process.env.PATH, ...settings, PORT: port },
    stdio: ['ignore', log.fd, 'pipe'],
  });
  await log.close();
  let errors = '';
  child.stderr?.on('data', (text: Buffer) => (errors += text.toString()));
  let isRunning = true;
  const exited = once(child, 'close').then(async () => {
    isRunning = false;
    await rm(logDir, { recursive: true });
    return child.exitCode;
  });

  const url = `http://127.0.0.1:${port}`;
  while (!(await answers(url))) {
    if (!isRunning) throw new Error(errors);
    await setTimeout(100);
  }
  return {
    url,
    pid: Number(child.pid),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
