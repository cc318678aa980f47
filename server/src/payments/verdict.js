import {Decimal} from '@exchange/core/money';

/** Why card money is in suspense while it goes back to its card. */
export const OVER_CARD_LIMIT = 'over_card_limit';
/** The resolution of held money that went back to its payer. */
export const RETURNED = 'returned';

/** Why money that Skrill has confirmed may credit nobody; undefined if it may. */
export function reasonToHold({payment, user, report}) {
  if (!payment) return 'unknown_payment';
  if (payment.providerRef) return 'paid_twice';
  if (
    report.currency !== payment.currency ||
    !Decimal(report.amount).eq(payment.amount)
  ) {
    return 'wrong_amount';
  }
  // Switching to a card on the provider's page would get round the daily cap.
  if (report.method === 'card' && payment.method !== 'card')
    return 'wrong_method';
  if (user.deletedAt) return 'account_deleted';
}
