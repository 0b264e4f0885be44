import { join, resolve } from 'node:path';

import { z } from 'zod';

import { StartupError } from './startupError';

export interface Settings {
  demo: boolean;
  host: string;
  port: number;
  dataDir: string;
  photoDir: string;
  databaseUrl?: string;
  backOfficeKey?: string;
  warehouseKey?: string;
  /** The proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  logLevel: string;
}

const key = z
  .string()
  .regex(/^[!-~]{16,}$/, 'must be 16 or more ASCII characters with no spaces');
const logLevels = ['debug', 'info', 'warn', 'error', 'silent'] as const;
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environment = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z
      .string()
      .refine(
        port => /^\d+$/.test(port) && Number(port) <= 65535,
        'must be a whole number from 0 to 65535',
      )
      .default('3000'),
    DATA_DIR: z.string().optional(),
    PHOTO_DIR: z.string().optional(),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    BACK_OFFICE_KEY: key.optional(),
    WAREHOUSE_KEY: key.optional(),
    TRUSTED_PROXIES: z
      .string()
      .transform(list => list.split(',').map(entry => entry.trim()))
      .refine(
        entries => entries.every(entry => proxy.safeParse(entry).success),
        'must list IP addresses or ranges, such as 10.0.0.0/8,127.0.0.1',
      )
      .default([]),
    LOG_LEVEL: z
      .enum(logLevels, `must be one of ${logLevels.join(', ')}`)
      .optional(),
  })
  .refine(
    env => !env.WAREHOUSE_KEY || env.WAREHOUSE_KEY !== env.BACK_OFFICE_KEY,
    { path: ['WAREHOUSE_KEY'], error: 'must differ from BACK_OFFICE_KEY' },
  );

export const backOfficeKeyFile = (dataDir: string): string =>
  join(dataDir, 'back-office.key');

/** An empty variable counts as unset. Errors never repeat a value, which may be secret. */
export function readSettings(
  env: Record<string, string | undefined>,
  { demo = false } = {},
): Settings {
  const { data, error } = environment.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (error) {
    throw new StartupError(
      error.issues
        .map(({ path, message }) => `${path.join('.')} ${message}`)
        .join('; '),
    );
  }
  const dataDir = resolve(data.DATA_DIR ?? (demo ? 'demo-data' : 'data'));
  return {
    demo,
    host: data.HOST,
    port: Number(data.PORT),
    dataDir,
    photoDir: resolve(data.PHOTO_DIR ?? join(dataDir, 'photos')),
    databaseUrl: data.DATABASE_URL,
    backOfficeKey: data.BACK_OFFICE_KEY,
    warehouseKey: data.WAREHOUSE_KEY,
    trustedProxies: data.TRUSTED_PROXIES,
    logLevel: data.LOG_LEVEL ?? (demo ? 'warn' : 'info'),
  };
}
