import { existsSync } from 'node:fs';

import envSchema from 'env-schema';

const REQUIRED_SETTINGS = {
  DATABASE_URL: { type: 'string', pattern: '^postgres(ql)?://' },
  SMTP_URL: { type: 'string', pattern: '^smtps?://.' },
  MAIL_FROM: { type: 'string', pattern: '.@.' },
  PUBLIC_URL: { type: 'string', pattern: '^https?://[^\\s?#]+$' },
  TOKEN_SECRET: { type: 'string', minLength: 32 },
  MEDIA_DIR: { type: 'string', minLength: 1 },
  HOST: { type: 'string', minLength: 1 },
  PORT: { type: 'integer', minimum: 0, maximum: 65535 },
};

const OPTIONAL_SETTINGS = {
  LOG_LEVEL: { enum: ['silent', 'error', 'warn', 'info'], default: 'warn' },
  TRUSTED_PROXIES: { type: 'string', default: 'loopback' },
  REQUESTS_PER_MINUTE: { type: 'integer', minimum: 1, default: 6000 },
};

const MIN_DISTINCT_SECRET_CHARACTERS = 8;

/** Validates `environment`. Throws an error that names each missing or invalid setting. */
export const parseSettings = environment => {
  const settings = envSchema({
    env: false,
    data: environment,
    schema: {
      type: 'object',
      properties: { ...REQUIRED_SETTINGS, ...OPTIONAL_SETTINGS },
      required: Object.keys(REQUIRED_SETTINGS),
    },
  });
  if (new Set(settings.TOKEN_SECRET).size < MIN_DISTINCT_SECRET_CHARACTERS) {
    throw new Error('TOKEN_SECRET is too repetitive; generate one with: openssl rand -hex 32');
  }
  return { ...settings, PUBLIC_URL: settings.PUBLIC_URL.replace(/\/+$/, '') };
};

/** Reads the process environment, with a .env file supplying the variables that it lacks. */
export const loadSettings = () => {
  if (existsSync('.env')) process.loadEnvFile();
  return parseSettings(process.env);
};
