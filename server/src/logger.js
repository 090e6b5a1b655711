import pino from 'pino';
import pinoHttp from 'pino-http';

// Errors from PostgreSQL and SMTP have a `code`, and their messages quote values and addresses.
function serializeError(error) {
  return {
    type: error.name,
    code: error.code,
    constraint: error.constraint,
    providerError: error.providerError,
    message: error.code ? undefined : error.message,
    stack: error.stack?.match(/^ +at .+$/gm)?.join('\n'),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

export function createLogger({ level, destination }) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

// URLs can hold invite codes and feed secrets, so only the route pattern is logged.
function describeRequest(req, res, { responseTime }) {
  return { method: req.method, route: req.route?.path, status: res.statusCode, responseTime };
}

export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    // pino-http binds `req` to a child logger even when quiet, which would serialize its socket too.
    serializers: { err: serializeError, req: () => undefined },
    customLogLevel: (req, res) => (res.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: (req, res, entry) => describeRequest(req, res, entry),
    customErrorObject: (req, res, err, entry) => ({ ...describeRequest(req, res, entry), err }),
  });
}
