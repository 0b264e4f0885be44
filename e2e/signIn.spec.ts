import { api } from '@outlet-link/domain';

import {
  expect,
  expectAccessible,
  openFromMenu,
  shown,
  submitSignIn,
  test,
} from './support/test';

const inactive = 'Account not active – contact your administrator';
const riverside = 'riverside@example.com';

test('each reason for not getting in has its own message', async ({
  page,
  context,
  server,
}) => {
  await page.goto(server.url);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(shown(page, 'Enter an email address')).toBeVisible();

  for (const email of ['left@example.com', 'norole@example.com']) {
    await submitSignIn(page, email, 'not the password');
    await expect(shown(page, 'Wrong email or password.')).toBeVisible();
    await submitSignIn(page, email, server.password);
    await expect(shown(page, inactive)).toBeVisible();
  }
  await expectAccessible(page);

  await context.setOffline(true);
  await submitSignIn(page, riverside, server.password);
  await expect(shown(page, 'No connection.')).toBeVisible();
  await context.setOffline(false);

  const guess = { body: { email: 'hill@example.com', password: 'a guess' } };
  await expect
    .poll(async () => (await server.anonymous.send(api.login, guess)).status, {
      intervals: [0],
    })
    .toBe(429);
  await submitSignIn(page, 'hill@example.com', 'another guess');
  await expect(shown(page, /Too many tries\. Wait \d+ min/)).toBeVisible();

  const password = page.getByLabel('Password', { exact: true });
  await expect(password).toHaveAttribute('autocomplete', 'current-password');
  await expect(password).toHaveJSProperty('type', 'password');
  await page.getByRole('button', { name: 'Show password' }).click();
  await expect(password).toHaveJSProperty('type', 'text');

  await submitSignIn(page, ' Riverside@Example.com ', server.password);
  await page.getByRole('button', { name: 'Menu' }).click();
  await expect(page.getByRole('navigation')).toContainText(
    'Riverside BuyerRiverside Market',
  );
});

test('a password is changed, and signing out leaves nothing that works', async ({
  phoneOf,
  server,
}) => {
  const page = await phoneOf(riverside);
  await openFromMenu(page, 'Account');
  await expect(shown(page, 'Riverside Market (001)')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Change password' }).click();
  async function change(current, next) {
    await page.getByLabel('Current password', { exact: true }).fill(current);
    await page.getByLabel('New password', { exact: true }).fill(next);
    await page.keyboard.press('Enter');
  }
  const chosen = 'pallets roll at dawn';
  await change(server.password, 'too short');
  await expect(shown(page, 'At least 12 characters')).toBeVisible();
  await change(server.password, 'qwertyqwerty');
  await expect(shown(page, 'too easy to guess')).toBeVisible();
  await expectAccessible(page);
  await change(server.password, chosen);
  await expect(shown(page, 'Password changed')).toBeVisible();

  const stored = () => page.evaluate(() => Object.values(sessionStorage));
  const { accessToken } = JSON.parse((await stored())[0]);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(stored).toEqual([]);
  await expect
    .poll(async () => (await server.withToken(accessToken).send(api.me)).status)
    .toBe(401);

  await submitSignIn(page, riverside, chosen);
  await expect(page.getByRole('button', { name: 'Menu' })).toBeVisible();
});

test('the app follows what the back office does to an account', async ({
  phoneOf,
  server,
}) => {
  const page = await phoneOf(riverside);
  const body = { email: riverside };

  await server.backOffice.call(api.disableAccount, { body });
  await page.reload();
  await expect(shown(page, inactive)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Menu' })).toBeHidden();
  await expectAccessible(page);

  await server.sql(
    `update profiles set role = 'driver', location_id = null, dc_id = $1 where email = $2`,
    [await server.idOf('DC-N'), riverside],
  );
  await server.backOffice.call(api.enableAccount, { body });
  await page.reload();
  await expect(shown(page, 'No deliveries today')).toBeVisible();

  await server.backOffice.call(api.resetAccount, { body });
  await page.reload();
  await expect(shown(page, 'You were signed out.')).toBeVisible();
});
