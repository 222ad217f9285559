import assert from 'node:assert/strict';
import { CONTRACT, matchesSchema } from '../../src/contract.js';

const getName = ({ $ref }) => $ref.split('/').at(-1);

const findOperation = (method, pathname) => {
  const template = Object.keys(CONTRACT.paths).find(path =>
    new RegExp(`^${path.replace(/\{\w+\}/, '[^/]+')}$`).test(pathname),
  );
  return CONTRACT.paths[template]?.[method];
};

/** Fails unless the contract allows the response's status, type and body. */
export const assertMatchesContract = (method, url, response) => {
  const label = `${method} ${url} -> ${response.status}`;
  const entry =
    response.status >= 400
      ? CONTRACT.components.responses.Problem
      : findOperation(method, url.split('?')[0])?.responses[response.status];
  assert.ok(entry, `${label}: the status is undocumented`);
  const { content } = entry.$ref
    ? CONTRACT.components.responses[getName(entry)]
    : entry;
  if (!content) {
    assert.equal(response.type, '', `${label}: expected no body`);
    return;
  }
  const schema = content[response.type]?.schema;
  assert.ok(schema, `${label}: the type "${response.type}" is undocumented`);
  if (schema.$ref) {
    assert.ok(
      matchesSchema(getName(schema), response.body),
      `${label}: the body is not a ${getName(schema)}`,
    );
  }
};
