import {assetOf, pairOf} from '@exchange/core/assets';
import {MIN_ORDER_TOTAL} from '@exchange/core/limits';
import {Decimal} from '@exchange/core/money';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {selectIsOffline} from '../../store/connection';
import {
  selectIsEnabled,
  selectIsStale,
  selectMaxOrder,
  selectRate,
  selectTicker,
} from '../../store/market';
import {useCardAllowanceQuery} from '../../store/payments';
import {selectAvailable} from '../../store/portfolio';
import {preferencesChanged, selectPreferences} from '../../store/preferences';
import {draftChanged} from '../../store/trade';
import {estimate, shownText} from './estimate';

/** The method chosen now, else the last one used. An empty balance is never offered. */
function selectPayMethod(state, {side, currency, payMethod}) {
  if (side === 'sell') return 'balance';
  if (payMethod) return payMethod;
  const last = selectPreferences(state).payMethod ?? 'balance';
  const isShort = Decimal(
    selectAvailable(state, currency) ?? MIN_ORDER_TOTAL,
  ).lt(MIN_ORDER_TOTAL);
  return last === 'balance' && isShort ? 'card' : last;
}

/** Why no amount at all could be quoted now. */
function selectObstacle(state, {asset, currency}) {
  if (selectIsOffline(state))
    return {code: 'offline', message: 'You are offline'};
  if (!selectIsEnabled(state, asset))
    return {
      code: 'not_tradable',
      message: `Trading in ${assetOf(asset).name} is paused`,
    };
  if (selectIsStale(state, pairOf(asset, currency)))
    return {code: 'prices_unavailable', message: 'Prices unavailable'};
}

/** What the market and the account say about a draft at this moment, and how to change it. */
export function useFacts({side, asset, currency}) {
  const dispatch = useDispatch();
  return {
    obstacle: useSelector(
      state => selectObstacle(state, {asset, currency}),
      shallowEqual,
    ),
    price: useSelector(
      state => selectTicker(state, pairOf(asset, currency))?.last,
    ),
    available: useSelector(state =>
      selectAvailable(state, side === 'buy' ? currency : asset),
    ),
    limits: {
      maxOrderEur: useSelector(state => selectMaxOrder(state, asset)),
      gbpRate: useSelector(selectRate)?.GBP,
    },
    change: changes => dispatch(draftChanged(changes)),
  };
}

/** The draft of an order for now, with all that follows from it. */
export function useDraft(draft) {
  const dispatch = useDispatch();
  const payMethod = useSelector(state => selectPayMethod(state, draft));
  const {data: cardAllowance} = useCardAllowanceQuery(undefined, {
    skip: draft.side === 'sell',
  });
  const facts = {...useFacts(draft), payMethod, cardAllowance};
  const outcome = estimate(draft, facts);

  return {
    ...draft,
    ...facts,
    ...outcome,
    text: shownText(draft, outcome),
    chooseMethod(method) {
      // Max is the most of a balance, so another method keeps only its figure.
      const pinned = draft.pinned && (outcome.wanted ?? null);
      facts.change({payMethod: method, pinned});
      dispatch(preferencesChanged({payMethod: method}));
    },
  };
}
