import {createHash} from 'node:crypto';
import {MINUTE_MS} from '@exchange/core/durations';

/** Skrill's `status` field. Only `paid` means that money has moved. */
export const STATUS_CODES = {
  paid: '2',
  scheduled: '1',
  pending: '0',
  cancelled: '-1',
  failed: '-2',
  chargeback: '-3',
};

/** What checkout is told to offer for each of our methods. */
export const METHOD_CODES = {card: 'ACC', skrill: 'WLT', neteller: 'NTL'};

/** A checkout, a prepared transfer and a prepared refund lapse after this. */
export const SESSION_LIFETIME_MS = 15 * MINUTE_MS;

export const md5 = text => createHash('md5').update(text).digest('hex');

/** A report's `md5sig`. It covers the fields exactly as they were spelt. */
export const signatureOf = (fields, secretWord) =>
  md5(
    [
      fields.merchant_id,
      fields.transaction_id,
      md5(secretWord).toUpperCase(),
      fields.mb_amount,
      fields.mb_currency,
      fields.status,
    ].join(''),
  ).toUpperCase();

/** A refund's report names no merchant, and signs Skrill's id in the place of ours. */
export const refundAsSigned = (fields, merchantId) => ({
  ...fields,
  merchant_id: merchantId,
  transaction_id: fields.mb_transaction_id,
});
