import axios from 'axios';
import { ApiError, isConnectionError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

const hasContentType = (response, type) => String(response?.headers['content-type']).includes(type);

function toApiError(error) {
  const { response, message } = error;
  if (hasContentType(response, 'application/problem+json')) {
    const problem = { ...response.data, status: response.status };
    return new ApiError({ code: problem.code, message: problem.detail, problem });
  }
  if (axios.isCancel(error)) {
    return new ApiError({ code: 'cancelled', message });
  }
  // A response that is not a problem document comes from a proxy, not from the API.
  const code = TIMEOUT_CODES.includes(error.code) ? 'timeout' : 'unreachable';
  return new ApiError({ code, message });
}

/** Returns an axios instance whose requests reject only with an `ApiError`. */
export function createApiClient({ baseUrl, getToken, onReachabilityChange, onUnauthorized }) {
  const client = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  function addToken(config) {
    config.sessionToken = getToken();
    if (config.sessionToken) {
      config.headers.Authorization = `Bearer ${config.sessionToken}`;
    }
    return config;
  }

  function assertCurrentSession(config) {
    if (config && config.sessionToken !== getToken()) {
      throw new ApiError({
        code: 'session_ended',
        message: `The session ended during the request to url (${config.url})`,
      });
    }
  }

  function handleResponse(response) {
    assertCurrentSession(response.config);
    // A captive portal answers 200 with its login page, which must not acknowledge a write.
    const isReachable = !hasContentType(response, 'text/html');
    onReachabilityChange?.(isReachable);
    if (!isReachable) {
      throw new ApiError({
        code: 'unreachable',
        message: `The response from url (${response.config.url}) is an HTML page`,
      });
    }
    return response;
  }

  function handleError(axiosError) {
    assertCurrentSession(axiosError.config);
    const error = toApiError(axiosError);
    if (error.code !== 'cancelled') {
      onReachabilityChange?.(!isConnectionError(error));
    }
    if (error.status === 401 && getToken()) {
      onUnauthorized?.(error);
    }
    throw error;
  }

  // Synchronous, so that a request carries the token of the session that made it.
  client.interceptors.request.use(addToken, null, { synchronous: true });
  client.interceptors.response.use(handleResponse, handleError);
  return client;
}
