export type { DemoGuide } from './features/demo/guide';
export { keepDemoCurrent } from './features/demo/keepCurrent';
export { seedDemo } from './features/demo/seed';
export { moveToPostgres } from './moveToPostgres';
export { readSettings, type Settings } from './settings';
export { type RunningServer, startServer } from './start';
export { StartupError } from './startupError';
