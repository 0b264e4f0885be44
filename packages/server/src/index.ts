export { backOfficeKeyFile } from './backOfficeKey';
export { defaultDataDir, readSettings, type Settings } from './settings';
export { type RunningServer, startServer } from './start';
export { StartupError } from './startupError';
