import { fileURLToPath } from 'node:url';
import OpenApiValidator from 'express-openapi-validator';
import { isCalendarDate } from '../domain/dates.js';
import { createFieldError } from '../domain/fieldErrors.js';
import { assertValid } from '../problem.js';
import { isIanaZone } from '../domain/timezones.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

function isInstant(text) {
  return (
    isCalendarDate(text.slice(0, 10)) &&
    TIME_PATTERN.test(text.slice(10)) &&
    isCalendarDate(new Date(text).toISOString().slice(0, 10))
  );
}

const FORMATS = {
  uuid: UUID_PATTERN,
  date: isCalendarDate,
  'date-time': isInstant,
  'time-zone': isIanaZone,
};

/** PostgreSQL cannot store a NUL character or an unpaired surrogate. */
function findUnstorableText(value, field) {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    return [createFieldError(field, 'invalid', `${field} must be valid Unicode without NUL`)];
  }
  if (value === null || typeof value !== 'object' || Buffer.isBuffer(value)) {
    return [];
  }
  return Object.entries(value).flatMap(([key, item]) => findUnstorableText(item, field ?? key));
}

function rejectUnstorableText(req, _res, next) {
  // Only an operation with a body schema has had the nesting depth of its body checked.
  const body = req.openapi?.schema?.requestBody ? req.body : undefined;
  assertValid([...findUnstorableText(body), ...findUnstorableText(req.query)]);
  next();
}

export function createRequestValidator({ shouldValidateResponses = false } = {}) {
  const openApiMiddleware = OpenApiValidator.middleware({
    apiSpec: fileURLToPath(new URL('../../openapi.yaml', import.meta.url)),
    $refParser: { mode: 'dereference' },
    formats: FORMATS,
    fileUploader: false,
    validateSecurity: false,
    validateRequests: { allErrors: true, coerceTypes: false },
    validateResponses: shouldValidateResponses,
  });
  return [...openApiMiddleware, rejectUnstorableText];
}
