import escapeHtml from 'escape-html';

/** Template tag that escapes every interpolated value. */
export function renderHtml(strings, ...values) {
  return String.raw({ raw: strings }, ...values.map((value) => escapeHtml(value)));
}
