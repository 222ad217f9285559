const IDENTIFIER_PATTERN = /^\w{1,64}$/;
const STACK_FRAME_PATTERN = /^\s+at /;

const isIdentifier = value =>
  typeof value === 'string' && IDENTIFIER_PATTERN.test(value);

/**
 * Returns an Error with only the name, code and stack frames of `error`. The
 * message is dropped, since it can quote an e-mail address or a note.
 */
export const redactError = error => {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const message = [error.name, error.code].filter(isIdentifier).join(' ');
  // The stack begins with the message, whose lines can resemble frames.
  const frames = String(error.stack)
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(message);
  redactedError.stack = [message, ...frames].join('\n');
  return redactedError;
};
