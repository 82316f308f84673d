// Building blocks for the JSON schemas that forms and routes share.

export const ID = { type: 'string', normalize: 'lowercase', format: 'uuid' };
export const DATE = { type: 'string', format: 'date' };
export const TIME = { type: 'string', format: 'wall-time' };
export const INSTANT = { type: 'string', normalize: 'instant', format: 'date-time' };
export const BOOLEAN = { type: 'boolean' };
export const EMAIL = { type: 'string', normalize: 'lowercase', format: 'email', maxLength: 254 };

/** Trimmed text. With the default `minLength`, blank text is invalid. */
export const defineText = (maxLength, minLength = 1) => ({
  type: 'string',
  normalize: 'trim',
  format: 'text',
  minLength,
  maxLength,
});

export const defineInteger = (minimum, maximum) => ({ type: 'integer', minimum, maximum });

export const defineNumber = (minimum, maximum) => ({ type: 'number', minimum, maximum });

export const defineEnum = values => ({ type: 'string', enum: values });

export const defineArray = (items, maxItems, minItems = 0) => ({
  type: 'array',
  items,
  minItems,
  maxItems,
});

export const defineSet = (items, maxItems, minItems = 0) => ({
  ...defineArray(items, maxItems, minItems),
  uniqueItems: true,
});

export const allowNull = schema => ({
  ...schema,
  nullable: true,
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

/** An object schema. Validation removes properties that are in neither argument. */
export const defineObject = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});

export const VERSION = defineInteger(1, 2 ** 31 - 1);
export const WEEKDAY = defineInteger(1, 7);
export const NOTE = allowNull(defineText(1000, 0));

export const MAX_IDS_PER_QUERY = 200;

/** The query string of a list route: `ids`, `cursor` and the given optional filters. */
export const defineListQuery = (filters = {}) =>
  defineObject(
    {},
    {
      ids: { type: 'string', format: 'uuid-list', maxLength: MAX_IDS_PER_QUERY * 37 },
      cursor: { type: 'string', maxLength: 1000 },
      ...filters,
    }
  );
