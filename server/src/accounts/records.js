import {records} from '../platform/records.js';
import {KINDS} from './securityChangeKinds.js';
import {USER_COLUMNS, userOf} from './users.js';

export const ACCOUNT_RECORDS = {
  account: records({
    select: `SELECT user_id, ${USER_COLUMNS} FROM users, LATERAL (SELECT id AS user_id) AS own`,
    viewOf: userOf,
    ids: ['id'],
  }),
  devices: records({
    select:
      'SELECT user_id, device, refreshed_at AS last_seen_at FROM sessions',
    isFew: true,
  }),
  securityChanges: records({
    select:
      'SELECT user_id, id, kind AS change, created_at FROM security_changes',
    viewOf: row => ({...row, words: KINDS[row.change].words}),
    time: 'createdAt',
  }),
};
