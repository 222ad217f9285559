import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { readConfig } from '../src/config.js';
import { getScriptPath } from './helpers/serverProcess.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql://localhost/sowshelf',
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Sowshelf <hello@example.test>',
  MEDIA_DIRECTORY: 'media',
};

test('listens on loopback and trusts no proxy by default', () => {
  const { host, port, trustedProxyCount } = readConfig(ENVIRONMENT);

  assert.deepEqual([host, port, trustedProxyCount], ['127.0.0.1', 3000, 0]);
});

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://localhost/sowshelf'],
  ['JWT_SECRET', 'x'.repeat(31)],
  ['SMTP_URL', 'localhost:25'],
  ['MAIL_FROM', 'Sowshelf'],
  ['PORT', '65536'],
  ['TRUSTED_PROXY_COUNT', 'true'],
]) {
  test(`names an invalid ${name} without printing its value`, () => {
    assert.throws(
      () => readConfig({ ...ENVIRONMENT, [name]: value }),
      ({ message }) =>
        message.startsWith(`${name} is invalid`) && !message.includes(value),
    );
  });
}

test('the entry exits with 1 and names every missing variable', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    [getScriptPath('src/index.js')],
    { env: {}, encoding: 'utf8' },
  );

  assert.equal(status, 1);
  assert.deepEqual(
    stderr.match(/^\w+(?= is not set)/gm),
    Object.keys(ENVIRONMENT),
  );
});
