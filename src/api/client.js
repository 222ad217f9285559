import axios from 'axios';

import { ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15000;

// An axios error holds the request's tokens and body, so it is not passed on.
const toApiError = ({ code, message, response }) => {
  if (response?.status >= 300) {
    return new ApiError('response', message, {
      status: response.status,
      code: response.data?.code,
      fields: response.data?.fields,
    });
  }
  return new ApiError(code === 'ETIMEDOUT' ? 'timeout' : 'network', message);
};

const readBody = ({ status, data }) => {
  // A captive portal or a misconfigured proxy answers 200 with a page.
  if (status !== 204 && typeof data !== 'object') {
    throw new ApiError('network', `The ${status} response is not JSON.`);
  }
  return data;
};

/** Returns an axios instance that resolves to the body or rejects with an ApiError. */
export const createHttpClient = baseURL => {
  const client = axios.create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(readBody, error =>
    Promise.reject(toApiError(error)),
  );
  return client;
};
