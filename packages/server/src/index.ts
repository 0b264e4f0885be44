export { type DemoGuide, demoGuide } from './features/demo/guide';
export { seedDemo } from './features/demo/seed';
export { readSettings, type Settings } from './settings';
export { type RunningServer, startServer } from './start';
export { StartupError } from './startupError';
