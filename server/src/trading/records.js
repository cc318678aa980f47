import {records} from '../platform/records.js';
import {ORDER_COLUMNS} from './orderRows.js';

export const TRADING_RECORDS = {
  orders: records({
    select: `SELECT ${ORDER_COLUMNS} FROM orders`,
    time: 'createdAt',
    ids: ['id', 'quote_id', 'sweep_id'],
  }),
  plans: records({
    select: `SELECT user_id, id, pair, fiat_amount, every, start_at, time_zone, next_run_at,
      pause_reason, created_at FROM plans`,
    time: 'createdAt',
    ids: ['id'],
  }),
};
