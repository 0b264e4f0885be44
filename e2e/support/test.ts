import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test as base } from '@playwright/test';

import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '@outlet-link/server/testing';

import { phoneScreen, signIn, webDir } from './browser';

export { expect };
export { openFromMenu, signIn, submitSignIn } from './browser';

interface Fixtures {
  serverOptions: TestServerOptions;
  /** The real server, on a database of this test's own. */
  server: TestServer;
  /** Signs someone in on a phone of their own. */
  phoneOf(email: string, contextOptions?: object): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const server = await startTestServer({ webDir, ...serverOptions });
    await use(server);
    await server.close();
  },

  async phoneOf({ browser, server }, use) {
    const contexts = [];
    const crashes = [];
    await use(async (email, contextOptions) => {
      const context = await browser.newContext({
        ...phoneScreen,
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => crashes.push(error.stack));
      await signIn(page, server, email);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(crashes).toEqual([]);
  },
});

/** Text on the screen in front. Screens further down the stack stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map(node => node.html).join(' ')}`);
}

/** Polls, since a drawer or sheet caught in mid-slide is not what the user is left with. */
export function expectAccessible(page: Page) {
  return expect.poll(() => seriousViolations(page)).toEqual([]);
}
