import {KYC_STATUSES} from '@exchange/core/accounts';
import {
  BOOLEAN,
  INSTANT,
  INTEGER,
  STRING,
  UUID,
  choice,
  nullable,
  object,
} from '../platform/schemas.js';

const status = choice(KYC_STATUSES);

const DETAILS = {
  id: UUID,
  userId: UUID,
  legalName: STRING,
  dob: STRING,
  addressLine: STRING,
  city: STRING,
  postcode: STRING,
  rejectReason: nullable(STRING),
  submittedAt: INSTANT,
  decidedAt: nullable(INSTANT),
  inReview: BOOLEAN,
};

/** It has no details until the user has submitted some. */
export const OWN_SUBMISSION = object(
  {status, submissionsLeft: INTEGER},
  DETAILS,
);

export const STAFF_SUBMISSION = object({
  status,
  ...DETAILS,
  note: nullable(STRING),
  email: nullable(STRING),
  identityReviewed: BOOLEAN,
});
