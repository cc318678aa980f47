import {
  BOOLEAN,
  INSTANT,
  STRING,
  UUID,
  choice,
  listOf,
  object,
} from '../platform/schemas.js';

/** The optional fields that `attach` adds to an order or a deposit. */
export const PAYMENT_FIELDS = {
  payment: object({sessionId: STRING, url: STRING, expiresAt: INSTANT}),
  paymentStatus: choice([
    'awaiting',
    'unpaid',
    'cancelled',
    'paid',
    'under_review',
    'refunded',
    'charged_back',
  ]),
  depositId: {...UUID, description: 'The deposit that its money became'},
};

export const CARD_ALLOWANCE = object({
  cap: STRING,
  remaining: object({EUR: STRING}, {GBP: STRING}),
  heldBy: listOf(
    object({
      kind: choice(['orders', 'deposits']),
      id: UUID,
      amount: STRING,
      currency: STRING,
      isPaid: BOOLEAN,
      freesAt: INSTANT,
    }),
  ),
  asOf: INSTANT,
});
