import {describeEvent} from '@exchange/core/events';
import {records} from '../platform/records.js';

function viewOf({facts, ...event}) {
  const {title, body} = describeEvent({...event, facts});
  return {...event, title, body};
}

export const NOTIFICATION_RECORDS = {
  notifications: records({
    select:
      'SELECT user_id, id, kind, facts, subject_id, read, created_at FROM notifications',
    viewOf,
    ids: ['id'],
  }),
  pushDevices: records({
    select: 'SELECT user_id, platform, updated_at FROM device_tokens',
    isFew: true,
  }),
};
