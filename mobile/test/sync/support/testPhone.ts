import { onTestFinished } from 'vitest';

import { TestPhone } from './phone';

export { TestPhone };

/** A phone that is signed in and synced, and is switched off when the test ends. */
export async function phoneOf(server, email, device = {}) {
  const phone = new TestPhone(server, device);
  await phone.start();
  onTestFinished(() => phone.kill());
  await phone.signIn(email);
  return phone;
}
