import { z } from 'zod';

import {
  credentials,
  device,
  email,
  passwordChange,
  signIn,
  tokens,
} from '../accounts';
import { profile } from '../chain';
import { text } from '../fields';
import type { Endpoint } from './endpoint';

const refreshToken = z.object({ refreshToken: text(500) });
const signOut = refreshToken
  .extend({
    /** In hex. It can end the sign-in and nothing else, so a phone may keep it until it has signal. */
    refreshTokenSha256: z.hash('sha256'),
  })
  .partial()
  .refine(body => body.refreshToken !== undefined || body.refreshTokenSha256, {
    path: ['refreshToken'],
    message: 'Give the refresh token, or its SHA-256',
  });
const byEmail = z.object({ email });

export const accountEndpoints = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers once the database does',
    reply: z.object({ status: z.literal('ok') }),
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a company account',
    body: credentials,
    reply: signIn,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair',
    body: refreshToken,
    reply: tokens,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End a sign-in and unregister its device',
    body: signOut,
  },
  changePassword: {
    method: 'POST',
    path: '/auth/password',
    summary: "Change the caller's password and end their other sign-ins",
    body: passwordChange,
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: "The caller's profile",
    reply: profile,
  },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    summary: 'Register this sign-in for push messages',
    body: device,
    reply: device.extend({ profileId: z.string() }),
  },
  resetAccount: {
    method: 'POST',
    path: '/accounts/reset',
    summary: 'Give an account a new password, shown once, and end its sign-ins',
    body: byEmail,
    reply: byEmail.extend({ password: z.string() }),
  },
  disableAccount: {
    method: 'POST',
    path: '/accounts/disable',
    summary: 'Stop an account at once',
    body: byEmail,
  },
  enableAccount: {
    method: 'POST',
    path: '/accounts/enable',
    summary: 'Let a disabled account work again',
    body: byEmail,
  },
} as const satisfies Record<string, Endpoint>;
