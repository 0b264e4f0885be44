import type { FastifyRequest } from 'fastify';

import { api, roles } from '@outlet-link/domain';

import type { Db } from '../../db/database';
import { notFound, Refusal } from '../../http/refusal';
import { type Feature, route } from '../../http/route';
import { checkPassword } from './checkPassword';
import { generatePassword, hashPassword, isCommonPassword } from './passwords';
import { inactiveAccount, isActive } from './people';
import { forgetOldAttempts } from './throttle';
import {
  endSignIn,
  endSignIns,
  forgetOldTokens,
  rotate,
  startSignIn,
} from './tokens';

/** Names the account by id only: what was typed as an email may be a password. */
function logEvent(request: FastifyRequest, event: string, profileId?: string) {
  request.log.info({ event, profileId, address: request.ip }, 'sign-in');
}

const wrongCredentials = () =>
  new Refusal('invalid_credentials', 'Wrong email or password.');

/** Holds the account's row, and fails if its password changed since it was checked. */
async function holdPassword(tx: Db, profileId: string, hash: string | null) {
  const held = await tx.query(
    'select from profiles where id = $1 and password_hash = $2 for no key update',
    [profileId, hash],
  );
  return held.length > 0;
}

async function updateAccount(
  db: Db,
  email: string,
  column: 'active' | 'password_hash',
  value: boolean | string,
) {
  const [account] = await db.query<{ id: string }>(
    `update profiles set ${column} = $2 where email = $1 returning id`,
    [email, value],
  );
  if (!account) throw notFound('account');
  return account.id;
}

const login = route(api.login, {
  access: 'public',
  async handle({ db, now, request, body: { email, password, installId } }) {
    const attempt = { email, installId, address: request.ip };
    const { profileId, verified } = await checkPassword(
      db,
      attempt,
      password,
      now,
    ).catch((error: unknown) => {
      if (error instanceof Refusal) logEvent(request, 'throttled');
      throw error;
    });
    if (!verified) {
      logEvent(request, 'wrong_password', profileId);
      throw wrongCredentials();
    }
    const { profile, passwordHash } = verified;
    if (!isActive(profile)) {
      logEvent(request, 'inactive', profileId);
      throw inactiveAccount();
    }
    const tokens = await db.transaction(async tx => {
      if (await holdPassword(tx, profile.id, passwordHash)) {
        return startSignIn(tx, profile.id, now);
      }
      throw wrongCredentials();
    });
    logEvent(request, 'signed_in', profileId);
    return { ...tokens, profile };
  },
});

const refresh = route(api.refresh, {
  access: 'public',
  async handle({ db, now, request, body }) {
    const rotation = await rotate(db, body.refreshToken, now);
    if (rotation.outcome === 'rotated') return rotation.tokens;
    if (rotation.outcome === 'reused') {
      logEvent(request, 'token_reused', rotation.profileId);
    }
    throw new Refusal(
      'invalid_refresh_token',
      'This sign-in has ended. Sign in again.',
    );
  },
});

const logout = route(api.logout, {
  access: 'public',
  async handle({ db, request, body }) {
    const profileId = await endSignIn(db, body);
    if (profileId) logEvent(request, 'signed_out', profileId);
  },
});

const changePassword = route(api.changePassword, {
  access: roles,
  replay: 'never',
  async handle({ db, now, request, caller, body }) {
    const { email } = caller.profile;
    if (await isCommonPassword(body.newPassword)) {
      throw new Refusal(
        'common_password',
        'That password is too easy to guess. Choose another.',
      );
    }
    const wrongPassword = new Refusal(
      'wrong_password',
      'The current password is wrong.',
    );
    const { verified } = await checkPassword(
      db,
      { email, address: request.ip },
      body.currentPassword,
      now,
    );
    if (!verified) {
      logEvent(request, 'wrong_password', caller.profileId);
      throw wrongPassword;
    }
    const hash = await hashPassword(body.newPassword);
    await db.transaction(async tx => {
      if (!(await holdPassword(tx, caller.profileId, verified.passwordHash))) {
        throw wrongPassword;
      }
      await updateAccount(tx, email, 'password_hash', hash);
      await endSignIns(tx, [caller.profileId], caller.signInId);
    });
    logEvent(request, 'password_changed', caller.profileId);
  },
});

const resetAccount = route(api.resetAccount, {
  access: ['back_office'],
  replay: 'never',
  async handle({ db, request, body: { email } }) {
    const password = generatePassword();
    const hash = await hashPassword(password);
    await db.transaction(async tx => {
      const profileId = await updateAccount(tx, email, 'password_hash', hash);
      await endSignIns(tx, [profileId]);
      logEvent(request, 'password_reset', profileId);
    });
    return { email, password };
  },
});

/** Sign-ins are kept, so that a phone's queue carries on once its account is enabled again. */
const setActive = (
  endpoint: typeof api.enableAccount | typeof api.disableAccount,
  active: boolean,
) =>
  route(endpoint, {
    access: ['back_office'],
    async handle({ db, request, body }) {
      const profileId = await updateAccount(db, body.email, 'active', active);
      logEvent(request, active ? 'enabled' : 'disabled', profileId);
    },
  });

export const signIn: Feature = {
  routes: [
    login,
    refresh,
    logout,
    changePassword,
    route(api.me, {
      access: roles,
      handle: async ({ caller }) => caller.profile,
    }),
    resetAccount,
    setActive(api.enableAccount, true),
    setActive(api.disableAccount, false),
  ],
  async upkeep({ db, clock }) {
    await forgetOldTokens(db, clock());
    await forgetOldAttempts(db, clock());
  },
};
