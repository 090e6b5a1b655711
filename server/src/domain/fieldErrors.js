/** @typedef {{ field: string, code: string, detail: string }} FieldError */

/** @returns {FieldError} */
export function createFieldError(field, code, detail) {
  return { field, code, detail };
}

function isBlank(value) {
  return value === null || value === undefined || String(value).trim() === '';
}

/** @returns {FieldError[]} */
export function validateRequired(record, fields) {
  return fields
    .filter((field) => isBlank(record[field]))
    .map((field) => createFieldError(field, 'required', `${field} must not be blank`));
}
