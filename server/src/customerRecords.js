import {ACCOUNT_RECORDS} from './accounts/records.js';
import {ALERT_RECORDS} from './alerts/records.js';
import {CUSTODY_RECORDS} from './custody/records.js';
import {FUNDING_RECORDS} from './funding/records.js';
import {IDENTITY_RECORDS} from './identity/records.js';
import {LEGAL_RECORDS} from './legal/records.js';
import {NOTIFICATION_RECORDS} from './notifications/records.js';
import {PAYMENT_RECORDS} from './payments/records.js';
import {SUPPORT_RECORDS} from './support/records.js';
import {TRADING_RECORDS} from './trading/records.js';

/** What each feature keeps about a customer, besides the ledger: see platform/records.js. */
export const customerRecords = {
  ...ACCOUNT_RECORDS,
  ...LEGAL_RECORDS,
  ...IDENTITY_RECORDS,
  ...TRADING_RECORDS,
  ...FUNDING_RECORDS,
  ...PAYMENT_RECORDS,
  ...CUSTODY_RECORDS,
  ...ALERT_RECORDS,
  ...SUPPORT_RECORDS,
  ...NOTIFICATION_RECORDS,
};
