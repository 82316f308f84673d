import { createHmac, randomBytes } from 'node:crypto';

import { addMinutes, ApiError } from '../../domain/index.js';
import { toRecord } from '../database/index.js';
import { publishAccessChange } from '../live/index.js';
import { hashSecret } from './secrets.js';

const ACCESS_TOKEN_MINUTES = 60;
const REFRESH_TOKEN_MINUTES = 30 * 24 * 60;

const SELECT_CALLER = `
  select to_json(user_records) as "user", to_json(facilities) as facility
  from sessions
  join user_records on user_records.id = sessions.user_id and user_records.active
  join facilities on facilities.id = user_records.facility_id
  where sessions.id = ?`;

const createUnauthorizedError = message => new ApiError(401, 'unauthorized', message);

const issueTokens = async ({ db, jwt, now }, session, refreshToken) => ({
  // Not the standard `exp` claim, which the library would check against the system clock.
  accessToken: jwt.sign({ sid: session.id, expiresAt: addMinutes(now, ACCESS_TOKEN_MINUTES) }),
  refreshToken,
  user: await db('userRecords').where({ id: session.userId }).first(),
});

const verifyAccessToken = ({ jwt }, accessToken) => {
  try {
    return jwt.verify(accessToken);
  } catch {
    throw createUnauthorizedError('The access token is missing or invalid');
  }
};

const querySessionByToken = ({ db }, refreshToken) =>
  db('sessions').whereRaw('? in (token_hash, previous_token_hash)', [hashSecret(refreshToken)]);

/** Reads the user on every call, so that sign-out, deactivation and role changes apply at once. */
export const authenticate = async (context, accessToken) => {
  const { sid, expiresAt } = verifyAccessToken(context, accessToken);
  if (expiresAt <= context.now) throw createUnauthorizedError('The access token has expired');
  const [row] = await context.db.raw(SELECT_CALLER, [sid]).options({ name: 'select_caller' });
  if (!row) throw createUnauthorizedError('The access token has been revoked');
  return { sessionId: sid, user: toRecord(row.user), facility: toRecord(row.facility) };
};

export const createSession = async (context, userId) => {
  const refreshToken = randomBytes(32).toString('base64url');
  const expiresAt = addMinutes(context.now, REFRESH_TOKEN_MINUTES);
  const [session] = await context
    .db('sessions')
    .insert({ userId, tokenHash: hashSecret(refreshToken), expiresAt }, '*');
  return issueTokens(context, session, refreshToken);
};

/**
 * Rotates the refresh token. The successor is derived from the presented token, which stays valid
 * until the successor is used, so a retry after a lost response receives the same successor.
 */
export const refreshSession = async (context, refreshToken) => {
  const { now, settings } = context;
  const nextToken = createHmac('sha256', settings.TOKEN_SECRET)
    .update(`refresh:${refreshToken}`)
    .digest('base64url');
  const [session] = await querySessionByToken(context, refreshToken)
    .where('expiresAt', '>', now)
    .update({
      tokenHash: hashSecret(nextToken),
      previousTokenHash: hashSecret(refreshToken),
      expiresAt: addMinutes(now, REFRESH_TOKEN_MINUTES),
    })
    .returning('*');
  if (!session) throw createUnauthorizedError('refreshToken is invalid, expired or revoked');
  return issueTokens(context, session, nextToken);
};

export const revokeSession = async (context, refreshToken) => {
  const [session] = await querySessionByToken(context, refreshToken).delete('*');
  if (session) await publishAccessChange(context, session.userId, session.id);
  return {};
};

export const revokeUserSessions = async (context, userId, keptSessionId = null) => {
  await context.db('sessions').where({ userId }).whereNot({ id: keptSessionId }).delete();
  await publishAccessChange(context, userId);
};
