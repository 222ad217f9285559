import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { LOCALES } from '../src/locales/index.js';
import { createEmail, startTestServer } from './helpers/testServer.js';

const server = await startTestServer();
const browser = supertest(server.apiUrl);

const submitForm = (path, values) =>
  browser.post(path).type('form').send(values);
const requestDeletionCode = async email => {
  await submitForm('/delete-account', { email }).expect(200);
  return server.readCode(email);
};
const confirmDeletion = (email, code) =>
  submitForm('/delete-account/confirm', { email, code });

const listKeyPaths = value =>
  typeof value === 'object'
    ? Object.entries(value).flatMap(([key, child]) =>
        listKeyPaths(child).map(path => `${key}.${path}`),
      )
    : [typeof value];

test('serves the privacy page with the contact address', async () => {
  await browser
    .get('/privacy')
    .expect(200)
    .expect('Content-Type', /html/)
    .expect(/mailto:hello@sowshelf\.test/);
});

test("follows the browser's language", async () => {
  await browser
    .get('/privacy')
    .set('Accept-Language', 'es, de-CH;q=0.8')
    .expect(/<h1>Datenschutz<\/h1>/);
});

test('prefers the language parameter', async () => {
  await browser
    .get('/delete-account?language=nl')
    .set('Accept-Language', 'de')
    .expect(/<h1>Je account verwijderen<\/h1>/);
});

for (const language of ['nl', 'de', 'fr']) {
  test(`has every English string in ${language}`, () => {
    assert.deepEqual(listKeyPaths(LOCALES[language]), listKeyPaths(LOCALES.en));
  });
}

test('deletes the account with the e-mailed code', async () => {
  const user = await server.signIn();
  const code = await requestDeletionCode(user.email.toUpperCase());

  await confirmDeletion(user.email, code)
    .expect(200)
    .expect(/Your account is deleted/);

  await user.get('/sync').expect(401);
});

test('keeps the account and shows an error for a wrong code', async () => {
  const user = await server.signIn();
  await requestDeletionCode(user.email);

  await confirmDeletion(user.email, 'wrong')
    .expect(401)
    .expect(/That code is wrong or has expired/);

  await user.get('/sync').expect(200);
});

test('does not delete an account with a sign-in code', async () => {
  const { email } = await server.signIn();
  await server.anonymous.post('/auth/request', { email });

  await confirmDeletion(email, server.readCode(email)).expect(401);
});

test('does not sign in with a deletion code', async () => {
  const email = createEmail();
  const code = await requestDeletionCode(email);

  await server.anonymous.post('/auth/verify', { email, code }).expect(401);
});

test('shows the same code form with and without an account', async () => {
  const email = createEmail();
  const withoutAccount = await submitForm('/delete-account', { email });
  await server.signIn(email);

  const withAccount = await submitForm('/delete-account', { email });

  assert.equal(withAccount.text, withoutAccount.text);
});

test("tells the address's owner when there is no account", async () => {
  const email = createEmail();

  await confirmDeletion(email, await requestDeletionCode(email))
    .expect(200)
    .expect(/Nothing to delete/);
});

test('shows an invalid address again, escaped, with an error', async () => {
  await submitForm('/delete-account', { email: '"><b>' })
    .expect(422)
    .expect(/value="&quot;&gt;&lt;b&gt;"/)
    .expect(/Enter a valid e-mail address/);
});

test('answers a form without a body with an error page', async () => {
  await browser
    .post('/delete-account/confirm')
    .expect(422)
    .expect('Content-Type', /html/);
});
