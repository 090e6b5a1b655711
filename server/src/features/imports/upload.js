import multer from 'multer';
import { MAX_SPREADSHEET_BYTE_COUNT as MAX_BYTE_COUNT } from '../../domain/spreadsheets.js';
import { Problem } from '../../problem.js';
import { assertPermission } from '../../access/policy.js';
import { createSizeProblem } from './sheets/limits.js';

// Room for the `options` part and the multipart framing.
const MAX_BODY_BYTE_COUNT = MAX_BYTE_COUNT + 100 * 1024;
const SIZE_ERROR_CODES = ['LIMIT_FILE_SIZE', 'LIMIT_FIELD_VALUE'];

const parseMultipartBody = multer({
  limits: { fileSize: MAX_BYTE_COUNT, fieldSize: MAX_BYTE_COUNT, files: 1, fields: 2 },
}).single('file');

function toUploadProblem(error) {
  return SIZE_ERROR_CODES.includes(error.code)
    ? createSizeProblem('file_too_large')
    : new Problem(400, 'bad_request', `Invalid multipart body: ${error.message}`);
}

/** Middleware that puts the `file` part in `req.file` and the other parts in `req.body`. */
export function parseUpload(req, res, next) {
  assertPermission(req.auth, 'full');
  if (Number(req.get('Content-Length')) > MAX_BODY_BYTE_COUNT) {
    throw createSizeProblem('file_too_large');
  }
  parseMultipartBody(req, res, (error) => next(error && toUploadProblem(error)));
}

export function getUpload({ file, body: { text = '', options }, headers }) {
  // The BOM declares the encoding of pasted text.
  const bytes = file?.buffer ?? Buffer.from(`\ufeff${text}`);
  return { bytes, options, idempotencyKey: headers['idempotency-key'] };
}
