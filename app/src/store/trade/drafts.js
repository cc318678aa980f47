// Drafts that start from something which exists, as choices for `openTrade`.
import {splitPair} from '@exchange/core/assets';
import {targetText, targetsOf} from '../../utils/targets';

const amountOf = ({amount, fiatAmount}) =>
  fiatAmount
    ? {unit: 'fiat', pinned: {fiatAmount}}
    : {unit: 'crypto', pinned: {amount}};

const BY_TYPE = {
  target: order => ({
    mode: 'target',
    targets: Object.fromEntries(
      targetsOf(order).map(({name, price}) => [name, targetText(price)]),
    ),
  }),
  convert: ({pair}) => ({
    mode: 'convert',
    to: splitPair(pair).currency,
    currency: undefined,
  }),
};

/** A new order like this one. */
export const draftLike = order => ({
  ...splitPair(order.pair),
  ...amountOf(order),
  side: order.side,
  // Money that arrived as cash is offered before the card is charged again.
  payMethod: order.depositId ? 'balance' : order.payMethod,
  ...BY_TYPE[order.type]?.(order),
});

export const draftChanging = order => ({
  ...draftLike(order),
  expiresAt: order.expiresAt,
  original: order,
});

export const draftChangingPlan = plan => ({
  ...splitPair(plan.pair),
  ...amountOf({fiatAmount: plan.fiatAmount}),
  mode: 'plan',
  original: plan,
});
