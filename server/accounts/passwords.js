import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import { ApiError } from '../../domain/index.js';
import { clearAttempts, countAttempt } from './attempts.js';
import { recordAudit } from './audit.js';
import { queueAccountCode, redeemAccountCode } from './codes.js';
import { createSession, revokeUserSessions } from './sessions.js';

const MAX_FAILED_PASSWORDS = 10;
const MAX_RESET_REQUESTS = 5;

// Verified for an unknown email, so that the response time does not reveal which emails exist.
const DECOY_HASH = await hash(randomUUID());

const queryActiveAccount = (db, email) =>
  db('users')
    .join('credentials', 'credentials.authUid', 'users.authUid')
    .where({ email, active: true });

/**
 * Resolves to the result of `action(context, userId)`, run in a transaction, or to null when
 * `email` and `password` are not those of an active user.
 */
const runWithPassword = async (context, { email, password, ip }, action) => {
  const attemptKey = `password:${email}:${ip}`;
  await countAttempt(context, attemptKey, MAX_FAILED_PASSWORDS);
  const account = await queryActiveAccount(context.db, email).first('passwordHash');
  const passwordHash = account?.passwordHash ?? DECOY_HASH;
  if (!(await verify(passwordHash, password.normalize()))) return null;

  return context.db.transaction(async db => {
    // A reset or a deactivation during the hashing must not miss the session that `action` adds.
    const user = await queryActiveAccount(db, email)
      .where({ passwordHash })
      .forNoKeyUpdate()
      .first('id');
    if (!user) return null;
    await clearAttempts({ db }, attemptKey);
    return action({ ...context, db }, user.id);
  });
};

export const storePassword = async ({ db }, { authUid }, password) => {
  const passwordHash = await hash(password.normalize());
  await db('credentials').insert({ authUid, passwordHash }).onConflict('authUid').merge();
};

const replacePassword = async (context, password) => {
  const { user, sessionId } = context;
  await storePassword(context, user, password);
  await revokeUserSessions(context, user.id, sessionId);
  await recordAudit(context, 'users', 'change_password', { after: { id: user.id } });
};

export const logIn = async (context, { body, ip }) => {
  const session = await runWithPassword(context, { ...body, ip }, createSession);
  if (!session) throw new ApiError(401, 'invalid_credentials', 'email or password is incorrect');
  return session;
};

export const changePassword = async (context, { body, ip }) => {
  const credentials = { email: context.user.email, password: body.currentPassword, ip };
  const result = await runWithPassword(context, credentials, async transactionContext => {
    await replacePassword(transactionContext, body.password);
    return {};
  });
  if (result) return result;
  const details = { field: 'currentPassword' };
  throw new ApiError(422, 'wrong_password', 'currentPassword is incorrect', details);
};

/** Answers alike for every email. Someone who has no password yet is invited again. */
export const requestPasswordReset = async (context, email) => {
  await countAttempt(context, `reset:${email}`, MAX_RESET_REQUESTS);
  const user = await context.db('users').where({ email, active: true }).first();
  if (user) await queueAccountCode(context, user.id, user.invitePending ? 'invite' : 'reset');
  return {};
};

export const resetPassword = async (context, { code, password }) => {
  const user = await redeemAccountCode(context, code, 'reset');
  await replacePassword({ ...context, user, facility: { id: user.facilityId } }, password);
  return createSession(context, user.id);
};
