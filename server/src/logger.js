import pino from 'pino';

// The serializers are allowlists. Headers, query strings, bodies and the other
// properties of an error can hold tokens, codes, addresses or row values.
export const LOG_SERIALIZERS = {
  req: request => ({ method: request.method, path: request.url.split('?')[0] }),
  res: response => ({ status: response.statusCode }),
  err: error => ({ code: error.code, stack: error.stack }),
};

export const createLogger = destination =>
  pino({ serializers: LOG_SERIALIZERS }, destination);
