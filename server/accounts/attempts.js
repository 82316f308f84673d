import { addMinutes, ApiError } from '../../domain/index.js';
import { hashSecret } from './secrets.js';

const WINDOW_MINUTES = 15;

const INCREMENT_COUNTER = `
  insert into attempt_counters as counter values (:keyHash, 1, :expiresAt)
  on conflict (key_hash) do update set
    attempt_count = case when counter.expires_at > :now then counter.attempt_count + 1 else 1 end,
    expires_at = case when counter.expires_at > :now then counter.expires_at else :expiresAt end
  returning attempt_count`;

/**
 * Counts an attempt before it is made, so that parallel guesses cannot exceed `limit`.
 * A rollback would undo the count, so a route that counts failures has `transaction: false`.
 */
export const countAttempt = async ({ db, now }, key, limit) => {
  const bindings = { keyHash: hashSecret(key), now, expiresAt: addMinutes(now, WINDOW_MINUTES) };
  const [{ attemptCount }] = await db.raw(INCREMENT_COUNTER, bindings);
  if (attemptCount > limit) {
    const message = `More than ${limit} attempts in ${WINDOW_MINUTES} minutes`;
    throw new ApiError(429, 'too_many_attempts', message, { minutes: WINDOW_MINUTES });
  }
};

export const clearAttempts = ({ db }, key) =>
  db('attemptCounters')
    .where({ keyHash: hashSecret(key) })
    .delete();
