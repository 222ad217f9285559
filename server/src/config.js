import addressparser from 'nodemailer/lib/addressparser';

const MIN_SECRET_LENGTH = 32;

const hasProtocol = (value, protocols) =>
  URL.canParse(value) && protocols.includes(new URL(value).protocol);

const isIntegerUpTo = (value, maximum) =>
  /^\d+$/.test(value) && Number(value) <= maximum;

export const getMailboxAddress = mailbox => addressparser(mailbox)[0]?.address;

const VARIABLES = {
  databaseUrl: {
    name: 'DATABASE_URL',
    expected: 'a postgresql:// URL',
    // libpq accepts a URL with a user and no host, which URL.canParse does not.
    isValid: value => /^postgres(ql)?:\/\//.test(value),
  },
  jwtSecret: {
    name: 'JWT_SECRET',
    expected: `a random string of at least ${MIN_SECRET_LENGTH} characters`,
    isValid: value => value.length >= MIN_SECRET_LENGTH,
  },
  smtpUrl: {
    name: 'SMTP_URL',
    expected: 'an smtp:// or smtps:// URL',
    isValid: value => hasProtocol(value, ['smtp:', 'smtps:']),
  },
  mailFrom: {
    name: 'MAIL_FROM',
    expected: 'an e-mail address, with or without a display name',
    isValid: value => getMailboxAddress(value)?.includes('@'),
  },
  mediaDirectory: { name: 'MEDIA_DIRECTORY', expected: 'a directory path' },
  host: { name: 'HOST', defaultValue: '127.0.0.1' },
  port: {
    name: 'PORT',
    defaultValue: '3000',
    expected: 'an integer from 0 to 65535',
    isValid: value => isIntegerUpTo(value, 65535),
    parse: Number,
  },
  trustedProxyCount: {
    name: 'TRUSTED_PROXY_COUNT',
    defaultValue: '0',
    expected: 'an integer from 0 to 10',
    isValid: value => isIntegerUpTo(value, 10),
    parse: Number,
  },
};

/**
 * Reads the settings named by `keys` from `environment`.
 * @throws {Error} naming every missing or invalid variable, but no value.
 */
export const readConfig = (environment, keys = Object.keys(VARIABLES)) => {
  const config = {};
  const errorMessages = [];
  for (const key of keys) {
    const { name, defaultValue, expected, isValid, parse } = VARIABLES[key];
    const value = environment[name] || defaultValue;
    if (value === undefined) {
      errorMessages.push(`${name} is not set; expected ${expected}.`);
    } else if (isValid && !isValid(value)) {
      errorMessages.push(`${name} is invalid; expected ${expected}.`);
    } else {
      config[key] = parse ? parse(value) : value;
    }
  }
  if (errorMessages.length > 0) {
    throw new Error(errorMessages.join('\n'));
  }
  return config;
};
