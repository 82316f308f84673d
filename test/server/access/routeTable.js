import cloneDeepWith from 'lodash/cloneDeepWith.js';
import set from 'lodash/set.js';

import { defineObject, ID } from '../../../domain/index.js';

export const getRouteName = ({ method, url }) => `${method} ${url}`;

export const isIdSchema = schema => schema.format === 'uuid';

/** `{ path, schema }` for `schema` and everything nested in it. An array's item has index 0. */
export const listFields = (schema, path) => [
  { path, schema },
  ...(schema.items ? listFields(schema.items, `${path}[0]`) : []),
  ...Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
    listFields(property, `${path}.${name}`)
  ),
];

/** Every input of `route`, with paths into a request's `{ params, query, body }`. */
export const listRouteFields = ({ url, query = defineObject({}), body }) => [
  ...Array.from(url.matchAll(/:(\w+)/g), ([, name]) => ({ path: `params.${name}`, schema: ID })),
  ...listFields(query, 'query').slice(1),
  ...(body ? listFields(body, 'body') : []),
];

/** A copy of `request` with `value` at `path`. */
export const replaceField = (request, path, value) =>
  set(
    cloneDeepWith(request, part => (part instanceof FormData ? part : undefined)),
    path,
    value
  );
