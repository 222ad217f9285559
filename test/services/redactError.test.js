import { redactError } from '../../src/services/redactError';

const FRAME = '    at saveNote (address at index.android.bundle:1:2048)';

const createError = (message, properties) =>
  Object.assign(new TypeError(message), {
    stack: `TypeError: ${message}\n${FRAME}`,
    ...properties,
  });

test('the name, code and frames are kept', () => {
  const error = redactError(
    createError('No user grower@example.com', { code: 'ERR_NETWORK' }),
  );

  expect(error.message).toBe('TypeError ERR_NETWORK');
  expect(error.stack).toBe(`TypeError ERR_NETWORK\n${FRAME}`);
});

test('a message line that resembles a frame is dropped', () => {
  const error = redactError(createError('Bad note: water\n  at 10:30 daily'));

  expect(error.stack).toBe(`TypeError\n${FRAME}`);
});

test('a code that is not an identifier is dropped', () => {
  const error = redactError(createError('', { code: 'grower@example.com' }));

  expect(error.message).toBe('TypeError');
});

test('a thrown string is reported by its type alone', () => {
  expect(redactError('grower@example.com').message).toBe(
    'Thrown value of type string',
  );
});
