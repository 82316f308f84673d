/**
 * An error with the API's shape. `code` is stable and the app translates by it; `details` holds
 * the values that the translation needs. `status` is 0 when no API response was received.
 */
export class ApiError extends Error {
  constructor(status, code, message, details = undefined) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export const createNotFoundError = (resource, id) =>
  new ApiError(404, 'not_found', `No record with id ${id} in ${resource}`);

/** Optimistic concurrency check for an edit that was made from `version`. */
export const assertVersion = (record, version) => {
  if (record.version !== version) {
    const message = `version is ${version}, but the stored version is ${record.version}`;
    throw new ApiError(409, 'stale_version', message);
  }
};
