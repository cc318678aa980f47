import {records} from '../platform/records.js';
import {ALERT_COLUMNS} from './queries.js';

export const ALERT_RECORDS = {
  alerts: records({select: `SELECT ${ALERT_COLUMNS} FROM alerts`, ids: ['id']}),
};
