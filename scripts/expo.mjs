import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const appDir = fileURLToPath(new URL('../mobile/', import.meta.url));

/** Finds a file of one of the app's dependencies. */
export const resolveFromApp = createRequire(`${appDir}package.json`).resolve;

/** Runs Expo's command on the app, with its online services off. */
export function expo(args, env = {}) {
  execFileSync(process.execPath, [resolveFromApp('expo/bin/cli'), ...args], {
    cwd: appDir,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}
