import {records} from '../platform/records.js';
import {DEPOSIT_COLUMNS, depositOf} from './depositRows.js';

export const FUNDING_RECORDS = {
  deposits: records({
    select: `SELECT ${DEPOSIT_COLUMNS} FROM deposits`,
    viewOf: depositOf,
    time: 'createdAt',
    ids: ['id'],
    texts: ['provider_ref'],
  }),
};
