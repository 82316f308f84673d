import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';

import {
  assertPermission,
  defineObject,
  ID,
  parseBody,
  parseQuery,
  PERMISSIONS,
} from '../../domain/index.js';

/** The `permission` of a route that needs no token. */
export const PUBLIC = 'public';

const compileValidator =
  ({ schema, httpPart }) =>
  data => {
    try {
      return { value: (httpPart === 'body' ? parseBody : parseQuery)(schema, data ?? {}) };
    } catch (error) {
      return { error };
    }
  };

const defineIdParams = url => {
  const names = Array.from(url.matchAll(/:(\w+)/g), match => match[1]);
  return names.length > 0 && defineObject(Object.fromEntries(names.map(name => [name, ID])));
};

const registerRoute = (app, route, { authenticate, createContext }) => {
  const { method, url, summary, permission, body, query, handler, rateLimit, bodyLimit } = route;
  const { params = defineIdParams(url), status = 200, transaction = method !== 'GET' } = route;
  const isPublic = permission === PUBLIC;
  if (!isPublic && !PERMISSIONS[permission]) {
    throw new Error(`${method} ${url} has unknown permission ${permission}`);
  }

  const authorizeRequest = async request => {
    const caller = await authenticate(request.headers.authorization?.replace(/^Bearer /i, ''));
    assertPermission(caller.user, permission);
    Object.assign(request, { caller });
  };

  app.route({
    method,
    url,
    bodyLimit,
    schema: pickBy({ summary, params, body, querystring: query, security: isPublic && [] }),
    config: {
      rateLimit: rateLimit && { max: rateLimit },
      ...pick(route, 'permission', 'status', 'multipart'),
    },
    onRequest: isPublic ? [] : [authorizeRequest],
    handler: async (request, reply) => {
      const context = { ...createContext(), ...request.caller };
      reply.code(status);
      if (!transaction) return handler(context, request, reply);
      return context.db.transaction(async db => handler({ ...context, db }, request, reply));
    },
  });
};

/**
 * Registers route descriptions. Each has `method`, `url`, `summary`, `permission` and
 * `handler(context, request, reply)`, and may have:
 * - `body`, `query`, `params`: JSON schemas. Path parameters default to UUIDs.
 * - `multipart`: true when the handler reads a multipart body with the part `file`.
 * - `status`: the success status, 200 by default.
 * - `transaction`: whether the handler runs in one, true by default except for GET.
 * - `rateLimit`: calls per person per minute, in place of the general limit.
 * - `bodyLimit`: the largest JSON body in bytes, in place of the general limit.
 */
export const registerRoutes = (app, { routes, ...dependencies }) => {
  app.setValidatorCompiler(compileValidator);
  for (const route of routes) registerRoute(app, route, dependencies);
};
