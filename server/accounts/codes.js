import { randomInt } from 'node:crypto';

import times from 'lodash/times.js';

import { addMinutes, ApiError } from '../../domain/index.js';
import { acquireLock } from '../database/index.js';
import { queueJobs } from '../jobs/index.js';
import { CODE_MAILS } from './codeMails.js';
import { hashSecret } from './secrets.js';

// Omits 0, 1, I and O, which are easy to mistype. Sixteen characters carry 80 bits.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const LIFETIME_MINUTES = { invite: 7 * 24 * 60, reset: 60 };

const generateGroup = () => times(4, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

const hashCode = code => hashSecret(code.toUpperCase().replace(/[\s-]/g, ''));

export const queueAccountCodes = (context, userIds, purpose) => {
  const payloads = userIds.map(userId => ({ userId, purpose }));
  return queueJobs(context, 'sendAccountCode', payloads);
};

export const queueAccountCode = (context, userId, purpose) =>
  queueAccountCodes(context, [userId], purpose);

/** Generates the code when its mail is sent, so that the job queue never stores one. */
export const sendAccountCode = async ({ db, mailer, now, settings }, { userId, purpose }) => {
  const user = await db('users').where({ id: userId }).first();
  if (!user.active || user.invitePending !== (purpose === 'invite')) return;

  const facility = await db('facilities').where({ id: user.facilityId }).first();
  const code = times(4, generateGroup).join('-');
  await db('accountCodes').insert({
    codeHash: hashCode(code),
    userId,
    purpose,
    email: user.email,
    expiresAt: addMinutes(now, LIFETIME_MINUTES[purpose]),
  });
  const mail = CODE_MAILS[purpose][user.language]({
    code,
    link: `${settings.PUBLIC_URL}/links/${purpose}?code=${code}`,
    serverUrl: settings.PUBLIC_URL,
    facilityName: facility.name,
  });
  await mailer.send({ to: user.email, ...mail });
};

/** Consumes the code, with every other code of its user, and returns that user. */
export const redeemAccountCode = async ({ db, now }, code, purpose) => {
  const queryCode = () =>
    db('accountCodes')
      .where({ codeHash: hashCode(code), purpose })
      .where('expiresAt', '>', now);
  const facility = await db('users')
    .whereIn('id', queryCode().select('userId'))
    .first('facilityId as id');
  // A deactivation holds this lock while it deletes codes, so the other order would deadlock.
  if (facility) await acquireLock({ db, facility }, 'users');

  const [row] = await queryCode().delete('*');
  const user =
    row &&
    (await db('users')
      .where({ id: row.userId, email: row.email, active: true })
      .where({ invitePending: purpose === 'invite' })
      .first());
  if (!user) {
    const message = 'code is unknown, expired or already used';
    throw new ApiError(422, 'invalid_code', message, { field: 'code' });
  }
  await db('accountCodes').where({ userId: user.id }).delete();
  return user;
};
