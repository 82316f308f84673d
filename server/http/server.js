import helmet from '@fastify/helmet';
import jwt from '@fastify/jwt';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import fastify from 'fastify';

import { ApiError } from '../../domain/index.js';
import { sendError } from './errors.js';
import { registerOpenApi } from './openApi.js';

const MAX_JSON_BYTES = 1024 * 1024;
const MAX_FRAME_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 10 * 60_000;

// Query strings hold tokens and codes, and a database error's `detail` holds row values.
const LOG_SERIALIZERS = {
  req: request => ({ method: request.method, path: request.url.split('?')[0] }),
  err: error => ({ type: error.name, code: error.code, stack: error.stack }),
};

/** A Fastify instance with the plugins that every area relies on. */
export const createHttpServer = async ({ clock, settings }) => {
  const app = fastify({
    logger: { level: settings.LOG_LEVEL, serializers: LOG_SERIALIZERS },
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });

  // The phone corrects its clock by this header, and tells the API from a captive portal by it.
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-wardlark-time', clock.now()).header('cache-control', 'no-store');
    done();
  });

  // An action needs no body, but clients often send the JSON content type regardless.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    parseJson(request, text || '{}', done)
  );

  await app.register(helmet);
  await app.register(jwt, { secret: settings.TOKEN_SECRET, verify: { cache: 5000 } });
  await app.register(multipart);
  await app.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  await app.register(rateLimit, {
    hook: 'preParsing',
    max: settings.REQUESTS_PER_MINUTE,
    keyGenerator: request => request.caller?.user.id ?? request.ip,
    errorResponseBuilder: (request, { max }) =>
      new ApiError(429, 'rate_limited', `More than ${max} requests in one minute`),
  });
  await registerOpenApi(app);
  app.decorateRequest('caller', null);
  return app;
};
