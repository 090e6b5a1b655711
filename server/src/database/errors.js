// Socket errors, then the SQLSTATE values of connection loss, shutdown and resource exhaustion.
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|08...|53...|57P..)$/;

// pg and knex report these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /Connection terminated|Connection ended|not queryable|timeout expired|Timeout acquiring a connection/;

export function isDatabaseUnavailable(error) {
  return (
    UNAVAILABLE_CODE_PATTERN.test(error.code) || UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}

export function isUniqueViolation(error) {
  return error.code === '23505';
}
