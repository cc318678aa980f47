import {Decimal} from '@exchange/core/money';
import {XMLParser} from 'fast-xml-parser';
import {METHOD_CODES, STATUS_CODES, md5} from './protocol.js';
import {readQueriedReport, readSignedReport} from './report.js';

// Short enough for our own reply to beat the app's timeout.
const TIMEOUT_MS = 10_000;
const SESSION_ID = /^\w{32}$/;
const QUERY_REPLY = /^\s*(\d{3})[^\n]*\n?(.*)/;
// The code alone will not do: a firewall's "403 Forbidden" says nothing about the transaction.
const TRANSACTION_NOT_FOUND = /^\s*403\b.*not found/i;

/**
 * Errors that prove a transfer did not happen. Skrill's list is partial, so any
 * other error leaves the outcome unknown.
 */
const DEFINITE_REFUSAL =
  /^(CANNOT_LOGIN|LOGIN_INVALID|PAYMENT_DENIED|PAYOUTS_NOT_ENABLED|BALANCE_NOT_ENOUGH|DISALLOWED_RECIPIENT|COUNTRY_BLOCKED_FOR_PAYMENTS|INVALID_\w+|MISSING_\w+)$/;
const REPEAT = /^(ALREADY_EXECUTED|EXECUTION_PENDING)$/;

const xml = new XMLParser({parseTagValue: false, processEntities: false});

/** A call did not succeed. Unless it is a `PayoutRefused`, nothing is known about what Skrill did. */
export class SkrillError extends Error {
  name = 'SkrillError';
}

/** Skrill said no to a payout, and no money moved. The message is Skrill's code. */
export class PayoutRefused extends SkrillError {
  name = 'PayoutRefused';
}

/** Skrill has, or is making, a transfer with this reference. */
export class PayoutRepeated extends SkrillError {
  name = 'PayoutRepeated';
}

/** Skrill wants "50" and "50.5", never "50.00". */
const spellAmount = amount => Decimal(amount).toFixed();

async function post(url, fields) {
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
    throw new SkrillError('The payout reply is not XML', {cause});
  }
}

/** Quick Checkout, the query interface and payouts. Reads `settings.skrill` at each call. */
export function createSkrillClient(settings) {
  const login = () => ({
    email: settings.skrill.email,
    password: md5(settings.skrill.apiPassword),
  });

  /** Opens a checkout and returns its session id. Nobody can pay without that id. */
  async function prepareCheckout(checkout) {
    const reply = await post(settings.skrill.checkoutUrl, {
      prepare_only: '1',
      pay_to_email: settings.skrill.email,
      transaction_id: checkout.reference,
      amount: spellAmount(checkout.amount),
      currency: checkout.currency,
      payment_methods: METHOD_CODES[checkout.method],
      language: 'EN',
      detail1_description: 'For:',
      detail1_text: checkout.description,
      status_url: checkout.reportUrl,
      return_url: checkout.returnUrl,
      cancel_url: checkout.returnUrl,
    });
    const sessionId = reply.trim();
    if (SESSION_ID.test(sessionId)) return sessionId;
    throw new SkrillError(`Checkout was refused: ${reply.slice(0, 200)}`);
  }

  function checkoutUrl(sessionId) {
    const url = new URL(settings.skrill.checkoutUrl);
    url.searchParams.set('sid', sessionId);
    return url.href;
  }

  /** The query string that describes a transaction; undefined if Skrill has none. */
  async function query(which) {
    const reply = await post(`${settings.skrill.apiUrl}/query.pl`, {
      ...login(),
      action: 'status_trn',
      ...which,
    });
    const [, code, form] = QUERY_REPLY.exec(reply) ?? [];
    if (code === '200') return form.trim();
    if (TRANSACTION_NOT_FOUND.test(reply)) return undefined;
    throw new SkrillError(
      `The query interface answered ${code ?? 'without a code'}`,
    );
  }

  /** Skrill's own record of a payment to us, by its id if given, or else by ours. */
  async function findPayment({reference, providerRef}) {
    const form = await query(
      providerRef ? {mb_trn_id: providerRef} : {trn_id: reference},
    );
    if (form === undefined) return undefined;
    const report = readQueriedReport(form);
    if (!report) throw new SkrillError('The queried report is unreadable');
    const isOurs =
      report.merchantId === settings.skrill.merchantId &&
      report.reference === reference;
    return isOurs ? report : undefined;
  }

  async function callPayouts(fields) {
    const response = parseXml(
      await post(`${settings.skrill.apiUrl}/pay.pl`, fields),
    );
    const error = response?.error?.error_msg;
    if (DEFINITE_REFUSAL.test(error)) throw new PayoutRefused(error);
    if (REPEAT.test(error)) throw new PayoutRepeated(error);
    if (error) throw new SkrillError(`The payout interface answered ${error}`);
    return response;
  }

  /** Step one of a payout, which moves no money. Returns its session id. */
  async function preparePayout({reference, amount, currency, wallet}) {
    // An e-mail address always means a Skrill wallet. A Neteller one is
    // reached by citing a payment that came from it.
    const recipient =
      wallet.method === 'neteller'
        ? {transaction_id: wallet.paymentId}
        : {bnf_email: wallet.email};
    const response = await callPayouts({
      ...login(),
      action: 'prepare',
      frn_trn_id: reference,
      amount: spellAmount(amount),
      currency,
      subject: 'Your withdrawal',
      note: `Withdrawal ${reference}`,
      ...recipient,
    });
    if (typeof response?.sid === 'string' && response.sid) return response.sid;
    throw new SkrillError('The payout reply has no session id');
  }

  /** Step two. Like `findPayout`, it returns `{status, providerRef}`. */
  async function transfer(sessionId) {
    const response = await callPayouts({action: 'transfer', sid: sessionId});
    return payoutOf(response?.transaction?.status, response?.transaction?.id);
  }

  async function findPayout(reference) {
    const form = await query({trn_id: reference});
    if (form === undefined) return undefined;
    const fields = new URLSearchParams(form);
    return payoutOf(fields.get('status'), fields.get('mb_transaction_id'));
  }

  return {
    prepareCheckout,
    checkoutUrl,
    readReport: form => readSignedReport(form, settings.skrill),
    findPayment,
    preparePayout,
    transfer,
    findPayout,
  };
}

/** A scheduled transfer, or a status we do not know, may still pay: it stays pending. */
function payoutOf(code, providerRef) {
  if (code === STATUS_CODES.paid && providerRef)
    return {status: 'sent', providerRef};
  const hasFailed = [STATUS_CODES.failed, STATUS_CODES.cancelled].includes(
    code,
  );
  return {status: hasFailed ? 'failed' : 'pending'};
}
