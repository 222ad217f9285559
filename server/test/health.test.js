import { test } from 'node:test';
import supertest from 'supertest';
import { startTestServer } from './helpers/testServer.js';

const server = await startTestServer();

test('answers GET without a token', async () => {
  await server.anonymous.get('/health').expect(204);
});

test('answers HEAD, which uptime monitors send', async () => {
  await supertest(server.apiUrl).head('/health').expect(204);
});
