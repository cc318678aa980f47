import path from 'node:path';
import {isNone, problemsOf} from './settingRules.js';

/** "EUR=123,GBP=456" as ids by currency. */
const accountsIn = text =>
  Object.fromEntries(
    text?.split(',').map(pair => pair.trim().split('=')) ?? [],
  );

/** Reads the settings from environment variables, or throws with all that is wrong. */
export function readSettings(variables) {
  const env = Object.fromEntries(
    Object.entries(variables)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );
  const problems = problemsOf(env);
  if (problems.length > 0)
    throw new Error(`The server cannot start:\n- ${problems.join('\n- ')}`);
  const mode = env.EXCHANGE_MODE?.toLowerCase() ?? 'sandbox';
  // The sandbox makes no outbound connection, whatever is set.
  const live = mode === 'live' ? env : {};
  return {
    mode,
    host: env.HOST ?? '127.0.0.1',
    port: Number(env.PORT ?? 8080),
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: isNone(env.TRUST_PROXY ?? 'none') ? false : env.TRUST_PROXY,
    dataDir: path.resolve(env.DATA_DIR ?? '.data'),
    webDir: path.resolve(
      env.WEB_DIR ?? path.join(import.meta.dirname, '../../app/web/dist'),
    ),
    databaseUrl: env.DATABASE_URL,
    secret: env.EXCHANGE_SECRET,
    previousSecret: env.PREVIOUS_EXCHANGE_SECRET,
    opsToken: env.OPS_TOKEN,
    rateLimitPerMinute: Number(env.RATE_LIMIT_PER_MINUTE ?? 1200),
    maxSockets: Number(env.MAX_SOCKETS ?? 20_000),
    logLevel: env.LOG_LEVEL?.toLowerCase() ?? 'warn',
    smtpUrl: live.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? 'exchange@example.com',
    supportEmail: env.SUPPORT_EMAIL ?? 'support@example.com',
    company: {
      name: env.COMPANY_NAME,
      address: env.COMPANY_ADDRESS ?? '',
      registration: env.COMPANY_REGISTRATION ?? '',
      authorisation: env.COMPANY_AUTHORISATION ?? null,
    },
    legalFiles: {
      terms: env.TERMS_FILE,
      privacy: env.PRIVACY_FILE,
      risks: env.RISKS_FILE,
    },
    ecbUrl:
      env.ECB_URL ??
      'https://www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml',
    skrill: {
      checkoutUrl: live.SKRILL_CHECKOUT_URL ?? 'https://pay.skrill.com',
      apiUrl: live.SKRILL_API_URL ?? 'https://www.skrill.com/app',
      merchantId: live.SKRILL_MERCHANT_ID,
      email: live.SKRILL_EMAIL,
      secretWord: live.SKRILL_SECRET_WORD,
      apiPassword: live.SKRILL_API_PASSWORD,
      eeaAccounts: accountsIn(live.SKRILL_EEA_ACCOUNTS),
      otherAccounts: accountsIn(live.SKRILL_OTHER_ACCOUNTS),
    },
  };
}
