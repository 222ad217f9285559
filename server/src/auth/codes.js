import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { createCodeMessage } from '../mail/codeMessage.js';
import { Problem } from '../problems.js';
import { countCodeAttempt, deleteCode, upsertCode } from '../queries/codes.js';
import { getClientNetwork } from './rateLimiter.js';

const CODE_LIFETIME_MS = 10 * 60 * 1000;
const MAX_ATTEMPT_COUNT = 5;

export const normalizeEmail = email => email.trim().toLowerCase();

// Keyed, because a plain hash of six digits is reversed by enumeration.
const hashCode = (secret, { email, purpose, code }) =>
  createHmac('sha256', secret).update(`${purpose}:${email}:${code}`).digest();

/**
 * E-mails a code for `purpose` ('signIn' or 'accountDeletion'), which replaces
 * the previous one. It never looks at whether the account exists.
 */
export const sendCode = async (
  { config, clock, database, mailer, rateLimiter },
  { email, purpose, language, ip },
) => {
  await rateLimiter.countAttempt({
    requestsPerIp: getClientNetwork(ip),
    requestsPerEmail: email,
  });
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  // Sent before it is stored, so a failed resend leaves the previous code valid.
  try {
    await mailer.sendMessage(
      email,
      createCodeMessage({ code, purpose, language }),
    );
  } catch (error) {
    await rateLimiter.refundAttempt({ requestsPerEmail: email });
    throw error;
  }
  await upsertCode(database, {
    email,
    purpose,
    codeHash: hashCode(config.jwtSecret, { email, purpose, code }),
    expiresAt: new Date(clock.now() + CODE_LIFETIME_MS),
  });
};

/** Uses up the code, or throws `invalid_code` or `rate_limited`. */
export const redeemCode = async (
  { config, clock, database, rateLimiter },
  { email, purpose, code, ip },
) => {
  // An attempt counts as a failure before the comparison and is refunded on
  // success, so concurrent guesses cannot exceed a limit.
  const counters = {
    failuresPerIp: getClientNetwork(ip),
    failuresPerEmail: email,
    dailyFailuresPerEmail: email,
  };
  await rateLimiter.countAttempt(counters);
  const storedHash = await countCodeAttempt(database, {
    email,
    purpose,
    now: new Date(clock.now()),
    maxAttemptCount: MAX_ATTEMPT_COUNT,
  });
  const codeHash = hashCode(config.jwtSecret, { email, purpose, code });
  const isRedeemed =
    storedHash !== undefined &&
    timingSafeEqual(storedHash, codeHash) &&
    (await deleteCode(database, { email, purpose, codeHash }));
  if (!isRedeemed) {
    throw new Problem('invalid_code');
  }
  await rateLimiter.refundAttempt(counters);
};
