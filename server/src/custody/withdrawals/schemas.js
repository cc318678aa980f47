import {MAX_PASSWORD_LENGTH} from '@exchange/core/accounts';
import {MAX_ADDRESS_TEXT_LENGTH} from '@exchange/core/addresses';
import {ALL_SYMBOLS} from '@exchange/core/assets';
import {PROVIDER_METHODS} from '@exchange/core/pricing';
import {CODE} from '../../accounts/fields.js';
import {
  BOOLEAN,
  DECIMAL,
  INSTANT,
  INTEGER,
  STRING,
  UUID,
  choice,
  listOf,
  nullable,
  object,
  text,
} from '../../platform/schemas.js';

export const STATUS = choice(['requested', 'processing', 'sent', 'rejected']);
export const ADDRESS_TEXT = text(MAX_ADDRESS_TEXT_LENGTH);
export const MEMO_TEXT = nullable(text(1000));

export const NEW_WITHDRAWAL = {
  ...object(
    {asset: choice(ALL_SYMBOLS), amount: DECIMAL},
    {
      address: ADDRESS_TEXT,
      memo: MEMO_TEXT,
      method: choice([...PROVIDER_METHODS, 'crypto']),
      wallet: {
        ...text(254),
        description: 'The e-wallet’s address, where several have paid in',
      },
      password: text(MAX_PASSWORD_LENGTH),
      code: CODE,
      challenge: text(100),
      signature: text(1400),
      checkOnly: {
        ...BOOLEAN,
        description:
          'Return the withdrawal made with this key or, if there is none, void the key',
      },
    },
  ),
  dependencies: {signature: ['challenge']},
};

const FIELDS = {
  id: UUID,
  userId: UUID,
  asset: STRING,
  amount: STRING,
  fee: STRING,
  net: STRING,
  method: STRING,
  address: STRING,
  memo: nullable(STRING),
  status: STATUS,
  txHash: nullable(STRING),
  rejectReason: nullable(STRING),
  isCancelled: BOOLEAN,
  confirmBy: nullable(INSTANT),
  createdAt: INSTANT,
  decidedAt: nullable(INSTANT),
};

export const WITHDRAWAL = object(FIELDS);

/** The optional fields are for those in a list that await a decision. */
export const STAFF_VIEW = object(
  {...FIELDS, isPayingOut: BOOLEAN, payoutRefusal: nullable(STRING)},
  {
    accountAgeDays: INTEGER,
    identityReviewed: BOOLEAN,
    warnings: listOf(STRING),
  },
);

const describing = (description, schema = STRING) => ({...schema, description});

export const LIMITS = object({
  asset: STRING,
  hold: nullable(
    object({
      heldEur: describing('The value that the account must keep'),
      free: describing('How much of the asset can leave now'),
      refundable: describing('How much more can leave as a refund'),
      endsAt: INSTANT,
    }),
  ),
  refundable: describing('What cards have paid, less refunds and chargebacks'),
  largestPayout: describing('To an e-wallet', nullable(STRING)),
  pausedUntil: describing(
    'After a security change, nothing can leave before this',
    nullable(INSTANT),
  ),
  asOf: INSTANT,
});
