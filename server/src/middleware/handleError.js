import { STATUS_CODES } from 'node:http';
import { isDatabaseUnavailable, isUniqueViolation } from '../database/errors.js';
import { createFieldError } from '../domain/fieldErrors.js';
import { createValidationProblem, Problem } from '../problem.js';

const MAX_FIELD_ERROR_COUNT = 20;

const FIELD_CODES_BY_KEYWORD = {
  required: 'required',
  minLength: 'required',
  maxLength: 'too_long',
  maxItems: 'too_long',
  minimum: 'too_small',
  maximum: 'too_large',
  additionalProperties: 'unknown_field',
};

function isBodySchemaError(error) {
  return error.status === 400 && error.errors?.every(({ path }) => path.startsWith('/body/'));
}

function toFieldError({ path, message, errorCode = '' }) {
  const field = path.slice('/body/'.length).replaceAll('/', '.');
  const [keyword] = errorCode.split('.');
  const code = FIELD_CODES_BY_KEYWORD[keyword] ?? 'invalid';
  return createFieldError(field, code, `${field}: ${message}`);
}

function toProblem(error) {
  if (error instanceof Problem) {
    return error;
  }
  if (isBodySchemaError(error)) {
    return createValidationProblem(error.errors.slice(0, MAX_FIELD_ERROR_COUNT).map(toFieldError));
  }
  if (error.type === 'entity.too.large') {
    const { limit } = error;
    return new Problem(413, 'body_too_large', `The body must not exceed ${limit} bytes`, { limit });
  }
  if (error.status >= 400 && error.status < 500) {
    const code = STATUS_CODES[error.status].toLowerCase().replaceAll(' ', '_');
    return new Problem(error.status, code, error.message);
  }
  if (isUniqueViolation(error)) {
    return new Problem(409, 'duplicate_id', 'A record with this id or natural key already exists');
  }
  if (isDatabaseUnavailable(error)) {
    return new Problem(503, 'database_unavailable', 'The database is unavailable');
  }
  return new Problem(500, 'internal_error', 'The server failed to process the request');
}

export function handleNotFound() {
  throw new Problem(404, 'not_found', 'No route matches the request path');
}

export function handleError(error, _req, res, next) {
  if (res.headersSent) {
    return next(error);
  }
  const problem = toProblem(error);
  if (problem.status >= 500) {
    // pino-http adds res.err to the request's log entry.
    res.err = error;
  }
  if (problem.retryAfterSeconds) {
    res.set('Retry-After', String(problem.retryAfterSeconds));
  }
  res.status(problem.status).type('application/problem+json').json(problem.toJSON());
}
