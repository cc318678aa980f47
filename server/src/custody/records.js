import {records} from '../platform/records.js';
import {COLUMNS, withdrawalOf} from './withdrawals/rows.js';

/** How a memo is asked for with its address, which many customers may share. */
export const withMemo = (address, memo) => `${address} ${memo}`;

const DESTINATION = ['address', `address || ' ' || memo`];

export const CUSTODY_RECORDS = {
  depositAddresses: records({
    select: 'SELECT user_id, asset, address, memo FROM deposit_addresses',
    isFew: true,
    texts: [...DESTINATION, 'memo'],
  }),
  incomingTransfers: records({
    select: `SELECT user_id, id, asset, amount, tx_hash, output, address, memo, status, created_at
      FROM incoming_transfers`,
    ids: ['id'],
    texts: ['tx_hash'],
  }),
  withdrawals: records({
    select: `SELECT ${COLUMNS} FROM withdrawals`,
    viewOf: withdrawalOf,
    time: 'createdAt',
    ids: ['id'],
    texts: [...DESTINATION, 'tx_hash'],
  }),
  savedAddresses: records({
    select:
      'SELECT user_id, id, asset, address, memo, label FROM saved_addresses',
    ids: ['id'],
    texts: DESTINATION,
  }),
};
