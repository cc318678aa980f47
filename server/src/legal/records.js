import {records} from '../platform/records.js';

export const LEGAL_RECORDS = {
  acceptedTerms: records({
    select: 'SELECT user_id, id, version, created_at FROM terms_acceptances',
    time: 'createdAt',
  }),
};
