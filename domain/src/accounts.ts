import { z } from 'zod';

import { profile } from './chain';
import { text } from './fields';
import { limits } from './limits';

export const email = text(254).toLowerCase().min(1, 'Enter an email address');

const typedPassword = z
  .string()
  .min(1, 'Enter a password')
  .max(limits.passwordMaximum, `At most ${limits.passwordMaximum} characters`);

/** The server also refuses common passwords. */
export const newPassword = typedPassword.min(
  limits.passwordMinimum,
  `At least ${limits.passwordMinimum} characters`,
);

export const credentials = z.object({
  email,
  password: typedPassword,
  /** A random id that the phone keeps. Once it has signed in, others' wrong guesses cannot throttle it. */
  installId: text(100).optional(),
});
export type Credentials = z.infer<typeof credentials>;

export const passwordChange = z.object({
  currentPassword: typedPassword,
  newPassword,
});

export const tokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokens>;

export const signIn = tokens.extend({ profile });

export const device = z.object({
  platform: text(40).min(1),
  endpoint: text(500).min(1),
});
