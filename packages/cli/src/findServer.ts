import { existsSync, readFileSync } from 'node:fs';

import { backOfficeKeyFile, readSettings } from '@outlet-link/server/settings';

import { cannotRead } from './files';

type Environment = Record<string, string | undefined>;

function urlIn(env: Environment) {
  if (!env.SERVER_URL) {
    const { host, port } = readSettings(env);
    const everywhere = host === '0.0.0.0' || host === '::';
    const name = host.includes(':') ? `[${host}]` : host;
    return `http://${everywhere ? '127.0.0.1' : name}:${port}`;
  }
  const url = URL.parse(env.SERVER_URL);
  if (!url || !/^https?:$/.test(url.protocol)) {
    throw new Error('SERVER_URL must start with http:// or https://');
  }
  return url.origin + url.pathname.replace(/\/$/, '');
}

function keyIn(env: Environment) {
  const { backOfficeKey } = readSettings(env);
  if (backOfficeKey)
    return { key: backOfficeKey, keySource: 'BACK_OFFICE_KEY' };
  const files = [false, true].map(demo =>
    backOfficeKeyFile(readSettings(env, { demo }).dataDir),
  );
  const file = files.find(existsSync);
  if (!file) {
    throw new Error(
      `No back-office key in ${files[0]}. Start the server first, or set DATA_DIR or BACK_OFFICE_KEY`,
    );
  }
  try {
    return { key: readFileSync(file, 'utf8').trim(), keySource: file };
  } catch (error) {
    return cannotRead(file)(error as Error);
  }
}

export const findServer = (
  env: Environment,
): { url: string; key: string; keySource: string } => ({
  url: urlIn(env),
  ...keyIn(env),
});
