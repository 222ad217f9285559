import { spawnSync } from 'node:child_process';

const runCheck = apiUrl =>
  spawnSync(process.execPath, ['scripts/checkApiUrl.mjs'], {
    env: { EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
  });

test.each(['https://api.example.com', 'https://example.com:8443/api'])(
  'a release build accepts %s',
  apiUrl => {
    expect(runCheck(apiUrl).status).toBe(0);
  },
);

test.each([
  undefined,
  'http://api.example.com',
  'https://',
  'https://api.example.com/',
])('a release build rejects %s', apiUrl => {
  expect(runCheck(apiUrl)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('EXPO_PUBLIC_API_URL must be'),
  });
});
