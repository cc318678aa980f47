import {XMLParser} from 'fast-xml-parser';

// Short enough for our own reply to beat the app's timeout.
export const TIMEOUT_MS = 10_000;

/** Errors that prove that no money moved. After any other, the outcome is unknown. */
const REFUSALS = new Set([
  // Our account.
  'CANNOT_LOGIN',
  'LOGIN_INVALID',
  'NO_LOGIN_EXPLANATION',
  'CHECK_FOR_VERIFIED_EMAIL',
  'LL_NO_PAYMENT',
  'PAYMENT_DENIED',
  'PAYOUTS_NOT_ENABLED',
  'REFUND_DENIED',
  'BALANCE_NOT_ENOUGH',
  'RESERVE_EXCEEDED',
  // The sum.
  'SINGLE_TRN_LIMIT_VIOLATED',
  'TRANSACTION_LIMIT_VIOLATION',
  'CUMULATIVE_LIMIT_VIOLATION',
  'RECIPIENT_LIMIT_EXCEEDED',
  // The recipient.
  'DISALLOWED_RECIPIENT',
  'DISALLOWED_CROSS_REGION_PAYMENT',
  'COUNTRY_BLOCKED_FOR_PAYMENTS',
  'GAMING_RESTRICTED_MONEY_API',
  'MERCHANT_CLASS_RESTRICTED_TO_SEND_MONEY_TO_INC_RECIPIENT',
  'CUSTOMER_TYPES_MISMATCH_N_T',
  'CANNOT_SEND_MONEY_YOURSELF',
  // The payment that is cited.
  'ORIGINAL_PAYMENT_NOT_PROCESSED',
  'ORIGINAL_PAYMENT_UNSUPPORTED_FOR_PAYOUT',
  'ALREADY_REFUNDED',
  'CC_REFUND_FAILED',
]);
const BAD_FIELD = /^(INVALID|MISSING)_\w+$/;
const REPEATS = new Set(['ALREADY_EXECUTED', 'EXECUTION_PENDING']);

const xml = new XMLParser({parseTagValue: false, processEntities: false});

/** A call did not succeed. `code` is Skrill's own, if it answered with one. */
export class SkrillError extends Error {
  name = 'SkrillError';

  constructor(message, {code, cause} = {}) {
    super(message, {cause});
    this.code = code;
  }

  /** Skrill said no, and no money moved. */
  get isRefusal() {
    return REFUSALS.has(this.code) || BAD_FIELD.test(this.code);
  }

  /** Skrill has made, or is making, this very transfer. */
  get isRepeat() {
    return REPEATS.has(this.code);
  }
}

export async function postForm(url, fields) {
  try {
    const response = await fetch(url, {
      method: 'POST',
      body: new URLSearchParams(fields),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return await response.text();
  } catch (cause) {
    throw new SkrillError('Skrill did not answer', {cause});
  }
}

function parseXml(text) {
  try {
    return xml.parse(text).response;
  } catch (cause) {
    throw new SkrillError('The reply is not XML', {cause});
  }
}

/** Calls the Automated Payments Interface, and resolves with its `<response>`. */
export async function callApi(url, fields) {
  const response = parseXml(await postForm(url, fields));
  // A refund's error is bare, and can come beside a status that says "processed".
  const code = response?.error?.error_msg ?? response?.error;
  if (!code) return response;
  throw new SkrillError(`Skrill answered ${code}`, {code: String(code)});
}
