import {timingSafeEqual} from 'node:crypto';
import {Decimal} from '@exchange/core/money';
import {STATUS_CODES, refundAsSigned, signatureOf} from './protocol.js';

const STATUS_BY_CODE = new Map(
  Object.entries(STATUS_CODES).map(([status, code]) => [code, status]),
);

const METHOD_BY_PAYMENT_TYPE = new Map([
  ['WLT', 'skrill'],
  ['NTL', 'neteller'],
  ...['ACC', 'VSA', 'VSD', 'VSE', 'MSC', 'MAE', 'AMX'].map(type => [
    type,
    'card',
  ]),
]);

// The signature joins its fields with nothing between them, so each needs a
// strict form: "EUR" with "-2" would otherwise verify as "EUR-" with "2".
const FORMS = {
  merchant_id: /^\d{1,20}$/,
  transaction_id: /^[\x20-\x7e]{0,100}$/,
  mb_transaction_id: /^\d{1,30}$/,
  mb_amount: /^\d{1,19}(\.\d{1,18})?$/,
  mb_currency: /^[A-Z]{3}$/,
  status: /^(-[123]|[012])$/,
};
const SIGNATURE = /^[0-9A-F]{32}$/i;
const EMAIL = /^(?=.{3,254}$)[^\s@\p{Cc}]+@[^\s@\p{Cc}]+$/u;

/** A form's fields; undefined if one is given twice, since it then has two readings. */
function fieldsOf(form) {
  const entries = [...new URLSearchParams(form)];
  const fields = Object.fromEntries(entries);
  if (Object.keys(fields).length < entries.length) return undefined;
  return {transaction_id: '', ...fields};
}

function reportOf(fields) {
  const isWellFormed = Object.entries(FORMS).every(([name, form]) =>
    form.test(fields?.[name] ?? '\n'),
  );
  if (!isWellFormed) return undefined;
  return {
    merchantId: fields.merchant_id,
    reference: fields.transaction_id,
    status: STATUS_BY_CODE.get(fields.status),
    amount: Decimal(fields.mb_amount).toFixed(),
    currency: fields.mb_currency,
    providerRef: fields.mb_transaction_id,
    declineCode: fields.failed_reason_code,
  };
}

function verified(fields, {merchantId, secretWord}) {
  const report = reportOf(fields);
  if (report?.merchantId !== merchantId) return undefined;
  if (!SIGNATURE.test(fields.md5sig ?? '')) return undefined;
  const isGenuine = timingSafeEqual(
    Buffer.from(fields.md5sig.toUpperCase()),
    Buffer.from(signatureOf(fields, secretWord)),
  );
  return isGenuine ? report : undefined;
}

/**
 * Reads a form posted to `status_url`; undefined unless it is signed with our
 * secret word, for our account. `providerRef` and `declineCode` are not signed.
 */
export const readSignedReport = (form, merchant) =>
  verified(fieldsOf(form), merchant);

/** The same for `refund_status_url`. */
export const readRefundReport = (form, merchant) =>
  verified(refundAsSigned(fieldsOf(form) ?? {}, merchant.merchantId), merchant);

/**
 * Reads a report that we fetched from the query interface ourselves. Only here
 * can the unsigned fields, who paid and how, be believed.
 */
export function readQueriedReport(form) {
  const fields = fieldsOf(form);
  const report = reportOf(fields);
  if (!report) return undefined;
  const {payment_type: type, pay_from_email: email = ''} = fields;
  return {
    ...report,
    method: METHOD_BY_PAYMENT_TYPE.get(type),
    payerEmail: EMAIL.test(email) ? email : undefined,
  };
}

/** What suspense items and chargebacks know one of Skrill's transactions by. */
export const transactionOf = ({providerRef}) => `skrill:${providerRef}`;
