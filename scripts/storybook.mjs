// Serves the kit's stories to a browser, or to a debug build on a phone.
import { expo } from './expo.mjs';

expo(['start', '--web', '--localhost', ...process.argv.slice(2)], {
  STORYBOOK: '1',
});
