import { STATUS_CODES } from 'node:http';

/** An error that is sent to the client as an RFC 9457 problem document. */
export class Problem extends Error {
  constructor(status, code, detail, { errors, limit, retryAfterSeconds, cause } = {}) {
    super(detail, { cause });
    this.name = 'Problem';
    this.status = status;
    this.code = code;
    this.errors = errors;
    this.limit = limit;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  toJSON() {
    const { status, code, message: detail, errors, limit } = this;
    return {
      type: 'about:blank',
      title: STATUS_CODES[status],
      status,
      code,
      detail,
      errors,
      limit,
    };
  }
}

export function createValidationProblem(errors) {
  const detail = errors.map((error) => error.detail).join('; ');
  return new Problem(422, 'validation_failed', detail, { errors });
}

export function assertValid(errors) {
  if (errors.length > 0) {
    throw createValidationProblem(errors);
  }
}
