/** @typedef {import('./schema').components['schemas']['ErrorResponse']} ErrorResponse */

const TIMEOUT = {
  code: 'timeout',
  message: 'Keepsong is taking too long to answer. Try again.',
};
const UNREACHABLE = {
  code: 'unreachable',
  message: "We can't reach Keepsong. Check your connection and try again.",
};
const UNEXPECTED = {
  code: 'unexpected',
  message: 'Something went wrong. Try again.',
};

/** A failed request. `message` and the values of `fields` are written for the user. */
export class ApiError extends Error {
  /**
   * @param {ErrorResponse} body
   * @param {number} [status] Undefined if no response arrived.
   */
  constructor({code, message, fields}, status) {
    super(message);
    this.code = code;
    this.fields = fields ?? {};
    this.status = status;
  }

  /** True if the same request can succeed later, or may have succeeded already. */
  get isTransient() {
    return this.status === undefined || this.status >= 500;
  }
}

export function convertToApiError({code, response}) {
  if (response) {
    return new ApiError(
      response.data?.code ? response.data : UNEXPECTED,
      response.status,
    );
  }
  return new ApiError(code === 'ECONNABORTED' ? TIMEOUT : UNREACHABLE);
}

export function getErrorMessage(error) {
  return error instanceof ApiError ? error.message : UNEXPECTED.message;
}
