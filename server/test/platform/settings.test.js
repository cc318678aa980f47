import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readSettings} from '../../src/settings.js';

function problemsWith(env) {
  try {
    readSettings(env);
    return [];
  } catch ({message}) {
    return message.split('\n- ').slice(1);
  }
}

test('live mode lists all that is missing at once', () => {
  assert.deepEqual(
    problemsWith({EXCHANGE_MODE: 'live', SMTP_URL: ' '}),
    `PUBLIC_URL TRUST_PROXY DATABASE_URL EXCHANGE_SECRET OPS_TOKEN SMTP_URL MAIL_FROM SUPPORT_EMAIL
     SKRILL_MERCHANT_ID SKRILL_EMAIL SKRILL_SECRET_WORD SKRILL_API_PASSWORD
     COMPANY_NAME COMPANY_ADDRESS COMPANY_REGISTRATION TERMS_FILE PRIVACY_FILE`
      .split(/\s+/)
      .map(name => `${name} is not set`),
  );
});

test('a bad setting is named, and its value is not printed', () => {
  for (const [name, value] of [
    ['EXCHANGE_SECRET', 'a'.repeat(40)],
    ['OPS_TOKEN', 'hunter2'],
    ['PUBLIC_URL', 'http://exchange.example.com'],
    ['PUBLIC_URL', 'https://example.com/exchange'],
    ['DATABASE_URL', 'host=db password=hunter2'],
    ['SMTP_URL', 'mail.example.com:587'],
    ['MAIL_FROM', 'noreply'],
    ['SKRILL_MERCHANT_ID', 'merchant@example.com'],
    ['SKRILL_API_URL', 'http://skrill.example.com'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '10.0.0.1,2'],
    ['TERMS_FILE', 'https://example.com/terms'],
    ['PORT', '80800'],
    ['RATE_LIMIT_PER_MINUTE', '1,200'],
    ['LOG_LEVEL', 'verbose'],
  ]) {
    const problems = problemsWith({EXCHANGE_MODE: 'live', [name]: value});
    assert.ok(
      problems.some(problem => problem.startsWith(`${name} must be `)),
      `${name}=${value}`,
    );
    assert.ok(!problems.join().includes(value));
  }
});

test('live mode refuses one value for both secrets', () => {
  const secret = '0123456789abcdef'.repeat(4);
  const problems = problemsWith({
    EXCHANGE_MODE: 'live',
    EXCHANGE_SECRET: secret,
    OPS_TOKEN: secret,
  });
  assert.ok(problems.includes('OPS_TOKEN must differ from EXCHANGE_SECRET'));
});

test('a server can be told that it has no proxy', () =>
  assert.equal(readSettings({TRUST_PROXY: 'None'}).trustProxy, false));

test('live settings without a mode do not start a sandbox', () => {
  const live = {SKRILL_MERCHANT_ID: '1234567'};
  assert.match(problemsWith(live).join(), /^EXCHANGE_MODE is not set/);
  assert.deepEqual(problemsWith({...live, EXCHANGE_MODE: 'sandbox'}), []);
});

test('capitals and the line ends of a Windows file do no harm', () => {
  const {mode, port, logLevel, publicUrl} = readSettings({
    EXCHANGE_MODE: 'Sandbox\r',
    PORT: ' 81\r',
    LOG_LEVEL: 'INFO',
    PUBLIC_URL: 'https://exchange.example.com/\r',
    TRUST_PROXY: '::1, 10.0.0.0/8',
  });
  assert.deepEqual(
    [mode, port, logLevel, publicUrl],
    ['sandbox', 81, 'info', 'https://exchange.example.com'],
  );
});
