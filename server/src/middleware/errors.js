import OpenApiValidator from 'express-openapi-validator';
import { isDatabaseUnavailableError } from '../database.js';
import { Problem } from '../problems.js';

const CODE_BY_STATUS = {
  404: 'not_found',
  405: 'method_not_allowed',
  415: 'unsupported_media_type',
};

// A validation error's path is "/body/name", "/query/since" or "/params/id".
const listFieldNames = errors => [
  ...new Set(
    errors
      .map(({ path }) => path.match(/^\/(?:body|query|params)\/([^/]+)/)?.[1])
      .filter(Boolean),
  ),
];

const convertToProblem = error => {
  if (error instanceof Problem) {
    return error;
  }
  const fields =
    error instanceof OpenApiValidator.error.BadRequest
      ? listFieldNames(error.errors)
      : [];
  if (fields.length > 0) {
    return new Problem('validation_failed', { fields });
  }
  if (error.status === 413) {
    return new Problem('body_too_large', {
      detail: `The limit is ${error.limit} bytes.`,
    });
  }
  if (error.status >= 400 && error.status < 500) {
    return new Problem(CODE_BY_STATUS[error.status] ?? 'malformed_request');
  }
  return new Problem(
    isDatabaseUnavailableError(error)
      ? 'database_unavailable'
      : 'internal_error',
    { cause: error },
  );
};

/** Sets the status and headers for `error`, and returns it as a Problem. */
export const prepareErrorResponse = (error, response) => {
  const problem = convertToProblem(error);
  // pino-http logs this with the request. A client error is left out, because
  // a parser's message quotes the body.
  response.err = problem.cause;
  response.status(problem.status);
  if (problem.status === 401) {
    response.set('WWW-Authenticate', 'Bearer');
  }
  if (problem.retryAfterSeconds) {
    response.set('Retry-After', problem.retryAfterSeconds);
  }
  return problem;
};

export const sendProblem = (error, _request, response, _next) => {
  const problem = prepareErrorResponse(error, response);
  response.type('application/problem+json').json(problem.body);
};
