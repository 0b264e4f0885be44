import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

import { freePort } from './ports';

const run = promisify(execFile);

/** Debian keeps the server's programs off the PATH. */
export function postgresProgram(name: string): string {
  const root = '/usr/lib/postgresql';
  if (!existsSync(root)) return name;
  const newest = Math.max(...readdirSync(root).map(Number));
  return join(root, String(newest), 'bin', name);
}

/** PostgreSQL refuses to run as root. */
function runAsOwner(name: string, ...args: string[]) {
  const program = postgresProgram(name);
  const options = { cwd: tmpdir() };
  return process.getuid?.() === 0
    ? run('runuser', ['-u', 'postgres', '--', program, ...args], options)
    : run(program, args, options);
}

export interface ThrowawayPostgres {
  url: string;
  /** Stops it as a crash would, keeping its files. */
  crash(): Promise<void>;
  resume(): Promise<void>;
  /** Stops it and deletes its files. */
  stop(): Promise<void>;
}

/** A PostgreSQL of its own on loopback, with default durability. */
export async function startPostgres(): Promise<ThrowawayPostgres> {
  const folder = await mkdtemp(join(tmpdir(), 'outlet-link-pg-'));
  await chmod(folder, 0o777);
  const data = join(folder, 'data');
  const port = await freePort();
  const control = async (...args: string[]) => {
    await runAsOwner('pg_ctl', '-D', data, '-w', ...args);
  };
  const resume = () =>
    control(
      ...['-l', join(folder, 'log')],
      ...['-o', `-p ${port} -h 127.0.0.1 -k ${folder} -N 200`],
      'start',
    );
  const crash = () => control('-m', 'immediate', 'stop');

  await runAsOwner(
    'initdb',
    ...['-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8'],
    ...['--no-locale', '--no-sync'],
  );
  await resume();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crash,
    resume,
    async stop() {
      await crash();
      await rm(folder, { recursive: true });
    },
  };
}

/** An empty database beside the one that `serverUrl` names. */
export async function createDatabase(
  serverUrl: string,
): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `outlet_link_test_${randomBytes(6).toString('hex')}`;
  async function administer(statement: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  await administer(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
