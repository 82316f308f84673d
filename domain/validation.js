import Ajv from 'ajv';
import addFormats from 'ajv-formats';

import { ApiError } from './errors.js';
import { isTimezone, toInstant } from './time.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const SUPPORTED_YEAR_PATTERN = /^(19|20|21)\d\d-/;
// With the u flag, this range matches only unpaired surrogates.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

export const isTime = value => /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

export const isDate = value =>
  SUPPORTED_YEAR_PATTERN.test(value) && addFormats.get('date').validate(value);

const isInstant = value =>
  /^.{10}T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/.test(value) &&
  isDate(value.slice(0, 10)) &&
  !Number.isNaN(Date.parse(value));

const FORMATS = {
  uuid: UUID_PATTERN,
  'uuid-list': value => value.split(',').every(id => UUID_PATTERN.test(id)),
  date: isDate,
  'date-time': isInstant,
  'wall-time': isTime,
  timezone: isTimezone,
  email: addFormats.get('email'),
  phone: /^\+?[\d ().-]{3,30}$/,
  // PostgreSQL cannot store NUL or an unpaired surrogate.
  text: value => !value.includes('\0') && !LONE_SURROGATE_PATTERN.test(value),
};

const NORMALIZERS = {
  trim: value => value.trim(),
  lowercase: value => value.trim().toLowerCase(),
  instant: value => (isInstant(value) ? toInstant(value) : value),
};

// Rewrites a string in place, before the length and format keywords see it.
const NORMALIZE_KEYWORD = {
  keyword: 'normalize',
  type: 'string',
  before: 'maxLength',
  modifying: true,
  valid: true,
  validate: (name, value, parentSchema, { parentData, parentDataProperty }) =>
    Object.assign(parentData, { [parentDataProperty]: NORMALIZERS[name](value) }),
};

const createAjv = options =>
  new Ajv({ formats: FORMATS, keywords: [NORMALIZE_KEYWORD], removeAdditional: true, ...options });

const bodyAjv = createAjv();
const queryAjv = createAjv({ coerceTypes: true });
const formAjv = createAjv({ allErrors: true, validateSchema: false });

const toFieldError = ({ instancePath, keyword, params, message }) => {
  const path = [...instancePath.split('/'), params.missingProperty].filter(Boolean);
  const problem = keyword === 'required' ? 'is required' : message;
  return {
    field: path[0],
    rule: params.format ?? params.type ?? keyword,
    limit: params.limit,
    message: `${path.join('.') || 'body'} ${problem}`,
  };
};

const parseWith = (ajv, schema, data) => {
  const validate = ajv.compile(schema);
  if (validate(data)) return data;
  const { message, ...details } = toFieldError(validate.errors[0]);
  throw new ApiError(422, 'invalid_input', message, details);
};

/** Normalizes `body` in place and returns it. Throws a 422 that names the first invalid field. */
export const parseBody = (schema, body) => parseWith(bodyAjv, schema, body);

/** Like parseBody, but converts query-string text to the schema's types. */
export const parseQuery = (schema, query) => parseWith(queryAjv, schema, query);

/** Normalizes `body` in place and lists every `{ field, rule, limit, message }` that fails. */
export const listFieldErrors = (schema, body) => {
  const validate = formAjv.compile(schema);
  return validate(body) ? [] : validate.errors.map(toFieldError);
};
