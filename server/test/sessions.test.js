import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { createClient } from './helpers/client.js';
import { DAY_MS, MINUTE_MS, startTestServer } from './helpers/testServer.js';

const server = await startTestServer();

const postRefresh = ({ refreshToken }) =>
  server.anonymous.post('/auth/refresh', { refreshToken });
const refreshTokens = async tokens =>
  (await postRefresh(tokens).expect(200)).body;
const postLogout = ({ refreshToken }) =>
  server.anonymous.post('/auth/logout', { refreshToken });
const getSync = accessToken =>
  createClient(server.apiUrl, accessToken).get('/sync');

test('accepts an access token for 15 minutes', async () => {
  const user = await server.signIn();

  server.clock.advance(15 * MINUTE_MS - 1000);
  await user.get('/sync').expect(200);
  server.clock.advance(1000);
  await user.get('/sync').expect(401);
});

test('rejects an access token signed with another secret', async () => {
  const claims = decodeJwt((await server.signIn()).accessToken);
  const token = await new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.alloc(32, 1));

  await getSync(token).expect(401);
});

test('rejects an unsigned access token', async () => {
  const claims = decodeJwt((await server.signIn()).accessToken);

  await getSync(new UnsecuredJWT(claims).encode()).expect(401);
});

test('rejects a refresh token used as an access token', async () => {
  await getSync((await server.signIn()).refreshToken).expect(401);
});

test('returns a working access token for an expired one', async () => {
  const user = await server.signIn();
  server.clock.advance(DAY_MS);

  await getSync((await refreshTokens(user)).accessToken).expect(200);
});

test('rotates the refresh token', async () => {
  const user = await server.signIn();

  assert.notEqual((await refreshTokens(user)).refreshToken, user.refreshToken);
});

test('stores only a hash of the refresh token', async () => {
  const { refreshToken } = await server.signIn();

  const rows = await server
    .database('refresh_tokens')
    .whereRaw("token_hash = sha256(convert_to(?, 'UTF8'))", [refreshToken]);

  assert.equal(rows.length, 1);
});

test('keeps a token valid when the response with its successor is lost', async () => {
  const user = await server.signIn();
  await refreshTokens(user);

  await postRefresh(user).expect(200);
});

test('keeps an earlier successor valid when a later one is issued', async () => {
  const user = await server.signIn();
  const delayedSuccessor = await refreshTokens(user);
  await refreshTokens(user);

  await postRefresh(delayedSuccessor).expect(200);
});

test('revokes a token once its successor is used', async () => {
  const user = await server.signIn();
  await refreshTokens(await refreshTokens(user));

  const { body } = await postRefresh(user).expect(401);

  assert.equal(body.code, 'invalid_refresh_token');
});

test('accepts only one of two successors, also concurrently', async () => {
  const user = await server.signIn();
  const successors = [await refreshTokens(user), await refreshTokens(user)];

  const responses = await Promise.all(successors.map(postRefresh));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401]);
});

test('keeps the session when a revoked token is replayed', async () => {
  const user = await server.signIn();
  const latest = await refreshTokens(await refreshTokens(user));
  await postRefresh(user).expect(401);

  await postRefresh(latest).expect(200);
});

test('extends a refresh token by a year at each use', async () => {
  const user = await server.signIn();
  server.clock.advance(364 * DAY_MS);
  const successor = await refreshTokens(user);
  server.clock.advance(364 * DAY_MS);

  await postRefresh(successor).expect(200);
});

test('rejects a refresh token a year after its last use', async () => {
  const user = await server.signIn();
  server.clock.advance(365 * DAY_MS);

  await postRefresh(user).expect(401);
});

test("revokes all of the session's tokens on logout", async () => {
  const user = await server.signIn();
  const successor = await refreshTokens(user);

  await postLogout(user).expect(204);

  await postRefresh(user).expect(401);
  await postRefresh(successor).expect(401);
  await getSync(successor.accessToken).expect(401);
});

test("keeps the account's other devices signed in on logout", async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);

  await postLogout(phone).expect(204);

  await postRefresh(tablet).expect(200);
});

test('accepts a repeated logout', async () => {
  const user = await server.signIn();
  await postLogout(user).expect(204);

  await postLogout(user).expect(204);
});
