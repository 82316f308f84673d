import { ApiError } from '../index.js';

const createFieldError = (field, problem) =>
  new ApiError(422, 'invalid_input', `${field} ${problem}`, { field });

/** Checks the rules between the fields of a message that has passed `messageSchema`. */
export const assertMessageContent = ({ kind, body, mediaUrl, shiftId }) => {
  if (kind === 'text') {
    if (mediaUrl) throw createFieldError('mediaUrl', 'is not allowed when kind is text');
    if (!body && !shiftId) throw createFieldError('body', 'is required when kind is text');
  } else {
    if (!mediaUrl) throw createFieldError('mediaUrl', `is required when kind is ${kind}`);
    if (shiftId) throw createFieldError('shiftId', `is not allowed when kind is ${kind}`);
  }
};
