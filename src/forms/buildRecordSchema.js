import * as yup from 'yup';

/**
 * A yup schema over one of the server's domain validators.
 *
 * @param {(values: object) => {field: string, code: string}[]} validate
 * @param {(error: {field: string, code: string}) => {name: string, message: string}} [describeError]
 *   Without it, `validate` returns the names and messages itself.
 */
export function buildRecordSchema(validate, describeError = (error) => error) {
  return yup.object().test('record', (values, context) => {
    const errors = validate(values)
      .map(describeError)
      .map(({ name, message }) => context.createError({ path: name, message }));
    return errors.length === 0 || new yup.ValidationError(errors);
  });
}
