import {Decimal} from '@exchange/core/money';
import {SkrillError, callApi, postForm} from './calls.js';
import {METHOD_CODES, STATUS_CODES, md5} from './protocol.js';
import {
  readQueriedReport,
  readRefundReport,
  readSignedReport,
} from './report.js';

const SESSION_ID = /^\w{32}$/;
const QUERY_REPLY = /^\s*(\d{3})[^\n]*\n?(.*)/;
// The code alone will not do: a firewall's "403 Forbidden" says nothing about the transaction.
const TRANSACTION_NOT_FOUND = /^\s*403\b.*not found/i;

/** Skrill wants "50" and "50.5", never "50.00". */
const spellAmount = amount => Decimal(amount).toFixed();

/** Quick Checkout, the query interface, payouts and refunds. Reads `settings.skrill` at each call. */
export function createSkrillClient(settings) {
  const login = () => ({
    email: settings.skrill.email,
    password: md5(settings.skrill.apiPassword),
  });

  /** Opens a checkout and returns its session id. Nobody can pay without that id. */
  async function prepareCheckout(checkout) {
    const reply = await postForm(settings.skrill.checkoutUrl, {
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

  /** The query string that describes a transaction, found by Skrill's id if given, or else by ours. */
  async function query({reference, providerRef}) {
    const reply = await postForm(`${settings.skrill.apiUrl}/query.pl`, {
      ...login(),
      action: 'status_trn',
      ...(providerRef ? {mb_trn_id: providerRef} : {trn_id: reference}),
    });
    const [, code, form] = QUERY_REPLY.exec(reply) ?? [];
    if (code === '200') return form.trim();
    if (TRANSACTION_NOT_FOUND.test(reply)) return undefined;
    throw new SkrillError(
      `The query interface answered ${code ?? 'without a code'}`,
    );
  }

  /** Skrill's own record of a payment to us. */
  async function findPayment({reference, providerRef}) {
    const form = await query({reference, providerRef});
    if (form === undefined) return undefined;
    const report = readQueriedReport(form);
    if (!report) throw new SkrillError('The queried report is unreadable');
    const isOurs =
      report.merchantId === settings.skrill.merchantId &&
      report.reference === reference;
    return isOurs ? report : undefined;
  }

  const call = (script, fields) =>
    callApi(`${settings.skrill.apiUrl}/${script}`, fields);

  /** Step one of a payout or a refund, which moves no money. Returns its session id. */
  async function prepare(script, fields) {
    const {sid} =
      (await call(script, {...login(), action: 'prepare', ...fields})) ?? {};
    if (typeof sid === 'string' && sid) return sid;
    throw new SkrillError('The reply has no session id');
  }

  function preparePayout({reference, amount, currency, wallet, isInEea}) {
    // An e-mail address always means a Skrill wallet. A Neteller one is
    // reached by citing a payment that came from it.
    const recipient =
      wallet.method === 'neteller'
        ? {transaction_id: wallet.paymentId}
        : {bnf_email: wallet.email};
    const {eeaAccounts, otherAccounts} = settings.skrill;
    const account = (isInEea ? eeaAccounts : otherAccounts)?.[currency];
    return prepare('pay.pl', {
      frn_trn_id: reference,
      amount: spellAmount(amount),
      currency,
      subject: 'Your withdrawal',
      note: `Withdrawal ${reference}`,
      ...recipient,
      ...(account && {account_id: account}),
    });
  }

  /** Step two. Like `refund` and `findTransfer`, it returns `{status, providerRef}`. */
  async function transfer(sessionId) {
    const response = await call('pay.pl', {action: 'transfer', sid: sessionId});
    return outcomeOf(response?.transaction?.status, response?.transaction?.id);
  }

  const prepareRefund = ({paymentRef, amount, reportUrl}) =>
    prepare('refund.pl', {
      mb_transaction_id: paymentRef,
      amount: spellAmount(amount),
      refund_status_url: reportUrl,
    });

  async function refund(sessionId) {
    const response = await call('refund.pl', {
      action: 'refund',
      sid: sessionId,
    });
    return outcomeOf(response?.status, response?.mb_transaction_id);
  }

  /** What became of money that we sent; undefined if Skrill knows of none. */
  async function findTransfer(ids) {
    const form = await query(ids);
    if (form === undefined) return undefined;
    const fields = new URLSearchParams(form);
    return outcomeOf(fields.get('status'), fields.get('mb_transaction_id'));
  }

  return {
    prepareCheckout,
    checkoutUrl,
    readReport: form => readSignedReport(form, settings.skrill),
    readRefundReport: form => readRefundReport(form, settings.skrill),
    findPayment,
    preparePayout,
    transfer,
    prepareRefund,
    refund,
    findTransfer,
  };
}

/** A scheduled transfer, or a status we do not know, may still pay: it stays pending. */
function outcomeOf(code, id) {
  const providerRef = id || undefined;
  if (code === STATUS_CODES.paid && providerRef)
    return {status: 'sent', providerRef};
  const hasFailed = [STATUS_CODES.failed, STATUS_CODES.cancelled].includes(
    code,
  );
  return {status: hasFailed ? 'failed' : 'pending', providerRef};
}
