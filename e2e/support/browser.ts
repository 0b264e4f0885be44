import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Page } from '@playwright/test';

export const webDir = fileURLToPath(
  new URL('../../mobile/dist', import.meta.url),
);

function findChromium() {
  const found = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        join(folder, name),
      ),
    )
    .find(existsSync);
  if (!found) throw new Error('Install Chromium, or set CHROMIUM to its path.');
  return found;
}

export function launchOptions(...args: string[]) {
  return {
    executablePath: process.env.CHROMIUM ?? findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      ...args,
    ],
  };
}

export const phoneScreen = {
  viewport: { width: 390, height: 844 },
  reducedMotion: 'reduce',
} as const;

export async function submitSignIn(
  page: Page,
  email: string,
  password: string,
) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

/** Opens the app and signs in through its form. */
export async function signIn(
  page: Page,
  server: { url: string; password: string },
  email: string,
) {
  await page.goto(`${server.url}/app/`);
  await submitSignIn(page, email, server.password);
  await page.getByRole('button', { name: 'Menu' }).waitFor();
}

/** Goes to a drawer entry, from a screen that has the menu button. */
export async function openFromMenu(page: Page, name: string) {
  await page.getByRole('button', { name: 'Menu' }).click();
  await page
    .getByRole('navigation')
    .getByRole('button', { name, exact: true })
    .click();
}

/** Resolves once the service worker holds the app, so that a reload needs no connection. */
export async function readyOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}
