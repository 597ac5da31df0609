/** A failure that the client receives as `{ error: { code, message, details } }`. */
export class ApiError extends Error {
  constructor(status, code, message, { details = [], cause } = {}) {
    super(message, { cause });
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** @param {{ field: string, message: string }[]} details */
export function createValidationError(details) {
  const message = details.map((detail) => `${detail.field}: ${detail.message}`).join('; ');
  return new ApiError(400, 'validation_failed', message, { details });
}

export function createFieldError(field, message) {
  return createValidationError([{ field, message }]);
}

export function createForbiddenError(message) {
  return new ApiError(403, 'forbidden', message);
}

export function createNotFoundError(resourceName, id) {
  return new ApiError(404, 'not_found', `${resourceName} ${id} does not exist`);
}

export function createDeletedError(resourceName, id) {
  return new ApiError(410, 'deleted', `${resourceName} ${id} was deleted`);
}
