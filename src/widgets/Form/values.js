import cloneDeep from 'lodash/cloneDeep.js';
import identity from 'lodash/identity.js';
import isEmpty from 'lodash/isEmpty.js';
import pickBy from 'lodash/pickBy.js';

import { listFieldErrors } from '../../../domain/index.js';

const isBlank = value => value === null || value === undefined || value.trim?.() === '';

export const listVisibleFields = (fields, values) =>
  fields.filter(({ isVisible }) => isVisible?.(values) ?? true);

export const toInputValues = (fields, record) =>
  Object.fromEntries(
    fields.map(({ name, format, emptyValue }) => {
      const value = record[name];
      return [name, isBlank(value) ? emptyValue : (format?.(value) ?? value)];
    })
  );

/** The visible fields' values with their real types. A blank or unparsable field is null. */
export const parseValues = (fields, inputValues) =>
  Object.fromEntries(
    listVisibleFields(fields, inputValues).map(({ name, parse = identity }) => [
      name,
      isBlank(inputValues[name]) ? null : parse(inputValues[name]),
    ])
  );

const findInputError = ({ type, optional }, inputValue, value) => {
  if (value === null && !isBlank(inputValue)) return `validation.type.${type}`;
  const isEmptyValue = value === null || value.length === 0;
  return isEmptyValue && !optional ? 'validation.required' : null;
};

/** Returns the request `body`, and `messages` by field name for all that is invalid. */
export const checkValues = ({ fields, inputValues, values, schema, toBody, validate, t }) => {
  const messages = {};
  for (const field of listVisibleFields(fields, inputValues)) {
    const errorKey = findInputError(field, inputValues[field.name], values[field.name]);
    if (errorKey) messages[field.name] = t([errorKey, 'validation.invalid']);
  }
  if (!isEmpty(messages)) return { messages };

  // The schema normalizes in place, and the values may share arrays with frozen store records.
  const body = cloneDeep(toBody(values));
  for (const { field, rule, limit } of schema ? listFieldErrors(schema, body) : []) {
    messages[field] ??= t([`validation.${rule}`, 'validation.invalid'], { limit });
  }
  return { body, messages: { ...messages, ...pickBy(validate?.(values)) } };
};
