import { createHash } from 'node:crypto';

/** For random tokens and lookup keys. Passwords use Argon2 instead. */
export const hashSecret = secret => createHash('sha256').update(secret).digest('hex');
