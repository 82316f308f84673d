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

/** Resolves to the active user's id, or to null when the email or the password is wrong. */
const verifyPassword = async (context, { email, password, ip }) => {
  const attemptKey = `password:${email}:${ip}`;
  await countAttempt(context, attemptKey, MAX_FAILED_PASSWORDS);
  const account = await context
    .db('users')
    .join('credentials', 'credentials.authUid', 'users.authUid')
    .where({ email, active: true })
    .first('id', 'passwordHash');
  if (!(await verify(account?.passwordHash ?? DECOY_HASH, password.normalize()))) return null;
  await clearAttempts(context, attemptKey);
  return account.id;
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
  const userId = await verifyPassword(context, { ...body, ip });
  if (!userId) throw new ApiError(401, 'invalid_credentials', 'email or password is incorrect');
  return createSession(context, userId);
};

export const changePassword = async (context, { body, ip }) => {
  const { email } = context.user;
  if (!(await verifyPassword(context, { email, password: body.currentPassword, ip }))) {
    const details = { field: 'currentPassword' };
    throw new ApiError(422, 'wrong_password', 'currentPassword is incorrect', details);
  }
  await context.db.transaction(db => replacePassword({ ...context, db }, body.password));
  return {};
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
