import {assetOf, splitPair} from '@exchange/core/assets';
import {selectEntry} from '../../store/history';
import {selectTrade} from '../../store/trade';
import {SIDE_NAMES} from '../../utils/historyKinds';
import {methodPhrase} from './PayMethod';

const REVIEWED = ['target', 'plan'];

/** What the sheet is about: its draft, or else its result. */
function selectSubject(state) {
  const {draft, orderId, planId} = selectTrade(state);
  if (planId) return {mode: 'plan'};
  const order = orderId && selectEntry(state, 'orders', orderId);
  if (!order) return draft ?? {};
  return {...splitPair(order.pair), side: order.side, mode: order.type};
}

/** Whether its second step is a review rather than a quote. */
export const selectIsReviewed = state =>
  REVIEWED.includes(selectSubject(state).mode);

/** The docked quote has no room for the payment card, so its title names the method. */
export function selectTitle(state, docked) {
  const {mode, side, asset, original} = selectSubject(state);
  if (mode === 'convert') return 'Convert';
  if (!asset) return mode === 'plan' ? 'Repeating buy' : 'Your order';
  const {name} = assetOf(asset);
  if (original)
    return mode === 'plan' ? `Edit ${name} buy` : `Change ${name} order`;
  const title = `${SIDE_NAMES[side]} ${name}`;
  const method = selectTrade(state).quote?.payMethod ?? 'balance';
  return docked && method !== 'balance'
    ? `${title} ${methodPhrase(method)}`
    : title;
}
