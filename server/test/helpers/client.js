import supertest from 'supertest';
import { assertMatchesContract } from './contract.js';

/** An API client that validates every response against the contract. */
export const createClient = (apiUrl, accessToken) => {
  const createRequest = method => (url, body) => {
    const request = supertest(apiUrl)[method](url);
    if (accessToken) {
      request.auth(accessToken, { type: 'bearer' });
    }
    if (body !== undefined) {
      request.type(Buffer.isBuffer(body) ? 'jpeg' : 'json').send(body);
    }
    return request.expect(response =>
      assertMatchesContract(method, url, response),
    );
  };
  const client = {
    get: createRequest('get'),
    put: createRequest('put'),
    post: createRequest('post'),
    delete: createRequest('delete'),
    pull: async since =>
      (await client.get(since ? `/sync?since=${since}` : '/sync').expect(200))
        .body,
    push: async changes =>
      (await client.post('/sync', { changes }).expect(200)).body.results,
  };
  return client;
};
