const SOCKET_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;

const TRANSIENT_SQLSTATE_PREFIXES = [
  '08', // connection_exception
  '25006', // read_only_sql_transaction, from a former primary after a failover
  '25P03', // idle_in_transaction_session_timeout
  '3D000', // invalid_catalog_name, while a restore replaces the database
  '40', // transaction_rollback, which includes deadlocks
  '53', // insufficient_resources
  '57', // operator_intervention: statement timeout, shutdown and start-up
];

// pg and knex report these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /Connection terminated|Connection ended|not queryable|timeout expired|Timeout acquiring a connection/;

// A migration changed a prepared statement's result type. A new connection prepares it again.
const isStaleStatement = ({ code, routine }) =>
  code === '0A000' && routine === 'RevalidateCachedQuery';

/** True when the same request can succeed later. */
export function isDatabaseUnavailable(error) {
  const { code, message } = error;
  return (
    isStaleStatement(error) ||
    SOCKET_CODE_PATTERN.test(code) ||
    TRANSIENT_SQLSTATE_PREFIXES.some((prefix) => String(code).startsWith(prefix)) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(message)
  );
}

export function isUniqueViolation(error) {
  return error.code === '23505';
}
