/**
 * A failed call. `kind` is 'timeout', 'network', 'response' (which has `status`
 * and the problem's `code` and `fields`) or 'sessionEnded'.
 */
export class ApiError extends Error {
  constructor(kind, message, { status, code, fields } = {}) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export const createSessionEndedError = () =>
  new ApiError('sessionEnded', 'The session has ended.');
