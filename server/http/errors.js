import { ApiError } from '../../domain/index.js';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const DATA_EXCEPTION_PATTERN = /^22[0-9A-Z]{3}$/;

/** Maps any thrown error to the API's error shape, and logs those that are the server's fault. */
export const toApiError = (error, log) => {
  if (error instanceof ApiError) return error;
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError(404, 'not_found', `A referenced record is missing (${error.constraint})`);
  }
  if (error.code === UNIQUE_VIOLATION) {
    return new ApiError(409, 'duplicate', `The record already exists (${error.constraint})`);
  }
  if (DATA_EXCEPTION_PATTERN.test(error.code)) {
    return new ApiError(422, 'invalid_input', 'A value has the wrong format or is out of range');
  }
  if (error.statusCode === 413) return new ApiError(413, 'too_large', error.message);
  if (error.statusCode < 500) return new ApiError(422, 'invalid_input', error.message);

  log.error({ err: error }, 'Unhandled error');
  return new ApiError(500, 'server_error', 'Internal server error');
};

export const sendError = (error, request, reply) => {
  const apiError = toApiError(error, request.log);
  reply.code(apiError.status).type('application/json').send(apiError.toJSON());
};

/** `constraintErrors` maps a database constraint's name to `{ status, code, message }`. */
export const registerErrorHandlers = (app, constraintErrors) => {
  app.setErrorHandler((error, request, reply) => {
    const known = constraintErrors[error.constraint];
    const apiError = known && new ApiError(known.status, known.code, known.message, known.details);
    sendError(apiError ?? error, request, reply);
  });
  app.setNotFoundHandler(request => {
    throw new ApiError(404, 'not_found', `No route ${request.method} ${request.url.split('?')[0]}`);
  });
};
