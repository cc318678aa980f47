// No message quotes a value, since many of them hold a password.
import {statSync} from 'node:fs';
import {isIP} from 'node:net';

const SHORTEST_SECRET = 32;
const LOG_LEVELS = 'trace debug info warn error fatal silent'.split(' ');
const NEEDED_LIVE = [
  'PUBLIC_URL',
  'TRUST_PROXY',
  'DATABASE_URL',
  'EXCHANGE_SECRET',
  'OPS_TOKEN',
  'SMTP_URL',
  'MAIL_FROM',
  'SUPPORT_EMAIL',
  'SKRILL_MERCHANT_ID',
  'SKRILL_EMAIL',
  'SKRILL_SECRET_WORD',
  'SKRILL_API_PASSWORD',
  'COMPANY_NAME',
  'COMPANY_ADDRESS',
  'COMPANY_REGISTRATION',
  'TERMS_FILE',
  'PRIVACY_FILE',
];

const rule = (holds, wanted) => ({holds, wanted});

const oneOf = choices =>
  rule(
    text => choices.includes(text.toLowerCase()),
    `one of ${choices.join(', ')}`,
  );

const wholeNumber = (least, most) =>
  rule(
    text => /^\d+$/.test(text) && text >= least && text <= most,
    `a whole number from ${least} to ${most}`,
  );

const hasScheme = (text, schemes) =>
  URL.canParse(text) && schemes.includes(new URL(text).protocol.slice(0, -1));

const address = (...schemes) =>
  rule(
    text => hasScheme(text, schemes),
    `an address that starts with ${schemes.map(name => `${name}://`).join(' or ')}`,
  );

// The app and the API are served from the root.
const origin = (...schemes) =>
  rule(
    text => hasScheme(text, schemes) && /^\w+:\/\/[^/?#]+\/*$/.test(text),
    `${address(...schemes).wanted} and has no path`,
  );

// Skrill is sent the merchant's password, so only a stand-in on this machine may do without TLS.
const PROVIDER = rule(
  text =>
    hasScheme(text, ['https']) ||
    (hasScheme(text, ['http']) && new URL(text).hostname === '127.0.0.1'),
  address('https').wanted,
);

const ACCOUNTS = rule(
  text => /^(EUR|GBP)=\d+(, *(EUR|GBP)=\d+)?$/.test(text),
  'account ids by currency, as in EUR=123,GBP=456',
);

export const isNone = text => text.toLowerCase() === 'none';

const PROXIES = rule(
  text =>
    isNone(text) ||
    text
      .split(',')
      .every(range => isIP(range.trim().replace(/\/[1-9]\d{0,2}$/, ''))),
  'addresses or CIDR ranges, such as 127.0.0.1,10.0.0.0/8, or none',
);

const SECRET = rule(
  text => text.length >= SHORTEST_SECRET && new Set(text).size >= 10,
  `at least ${SHORTEST_SECRET} random characters`,
);

const EMAIL = rule(text => /\S@\S/.test(text), 'an e-mail address');

const FILE = rule(
  text => statSync(text, {throwIfNoEntry: false})?.isFile(),
  'the path of a text file',
);

const ALWAYS = {
  EXCHANGE_MODE: oneOf(['sandbox', 'live']),
  PORT: wholeNumber(0, 65_535),
  PUBLIC_URL: origin('https', 'http'),
  TRUST_PROXY: PROXIES,
  DATABASE_URL: rule(
    text => /^postgres(ql)?:\/\//.test(text),
    address('postgres').wanted,
  ),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1_000_000_000),
  MAX_SOCKETS: wholeNumber(1, 1_000_000),
  LOG_LEVEL: oneOf(LOG_LEVELS),
  TERMS_FILE: FILE,
  PRIVACY_FILE: FILE,
  RISKS_FILE: FILE,
};

const LIVE = {
  ...ALWAYS,
  PUBLIC_URL: origin('https'),
  EXCHANGE_SECRET: SECRET,
  OPS_TOKEN: SECRET,
  SMTP_URL: address('smtps', 'smtp'),
  MAIL_FROM: EMAIL,
  SUPPORT_EMAIL: EMAIL,
  SKRILL_MERCHANT_ID: rule(text => /^\d+$/.test(text), 'a number'),
  SKRILL_EMAIL: EMAIL,
  SKRILL_EEA_ACCOUNTS: ACCOUNTS,
  SKRILL_OTHER_ACCOUNTS: ACCOUNTS,
  SKRILL_CHECKOUT_URL: PROVIDER,
  SKRILL_API_URL: PROVIDER,
  ECB_URL: PROVIDER,
};

/** Everything that is wrong with these environment variables, a sentence for each. */
export function problemsOf(env) {
  const isLive = env.EXCHANGE_MODE?.toLowerCase() === 'live';
  const problems = [
    ...(isLive ? NEEDED_LIVE : [])
      .filter(name => !env[name])
      .map(name => `${name} is not set`),
    ...Object.entries(isLive ? LIVE : ALWAYS)
      .filter(([name, {holds}]) => env[name] && !holds(env[name]))
      .map(([name, {wanted}]) => `${name} must be ${wanted}`),
  ];
  // Falling back would hand out play money at the real address, and mark the database for good.
  if (!env.EXCHANGE_MODE && (env.EXCHANGE_SECRET || env.SKRILL_MERCHANT_ID))
    problems.push(
      'EXCHANGE_MODE is not set, but live settings are: set it to live or sandbox',
    );
  // Whoever makes staff keys holds the token, and the secret can forge any sign-in.
  if (isLive && env.OPS_TOKEN && env.OPS_TOKEN === env.EXCHANGE_SECRET)
    problems.push('OPS_TOKEN must differ from EXCHANGE_SECRET');
  return problems;
}
