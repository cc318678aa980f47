import {records} from '../platform/records.js';

// No photos: whoever got into an account could take its owner's passport.
export const IDENTITY_RECORDS = {
  verifications: records({
    select: `SELECT user_id, id, legal_name, dob, address_line, city, postcode, status,
      reject_reason, note, submitted_at, decided_at FROM kyc_submissions`,
    time: 'submittedAt',
    // It can name another account.
    staffOnly: ['note'],
    ids: ['id'],
  }),
};
