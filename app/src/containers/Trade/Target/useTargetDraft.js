import {pairOf} from '@exchange/core/assets';
import {Decimal, PRICE_DECIMALS} from '@exchange/core/money';
import {parsePrice, unambiguous} from '@exchange/core/parseAmount';
import {
  ORDER_LIMIT,
  MAX_OPEN_ORDERS,
  fundsSetAside,
  targetProblem,
} from '@exchange/core/targets';
import {useEffect} from 'react';
import {useOpenOrders} from '../../../store/upcoming';
import {TARGET_NAMES, targetAt, targetText} from '../../../utils/targets';
import {estimate, shownText} from '../estimate';
import {useFacts} from '../useDraft';

const SUGGESTED_PERCENT = {
  buy: {below: -5, above: 5},
  sell: {below: -10, above: 10},
};

export const suggestedText = (side, name, market) =>
  market ? targetText(targetAt(market, SUGGESTED_PERCENT[side][name])) : '';

function readTarget(name, text, {side, currency, pair, market}) {
  // On the way to "0.05" there is nothing to correct yet.
  if (/^[0.,\s]*$/.test(text)) return {name, text};
  const {value: price, error} = parsePrice(text, currency);
  if (error) return {name, text, problem: {code: 'unreadable', message: error}};
  // The amount has a card of its own, so only what is wrong with this price counts here.
  const probe = {pair, side, [name]: price, amount: '0', fiatAmount: '0'};
  const problem = market && targetProblem(probe, market);
  return {
    name,
    text,
    price,
    problem: problem?.field === name ? problem : undefined,
  };
}

/** An order that is being changed hands its funds over, so they count as available. */
function availableFor({original}, available, isStillOpen) {
  if (available === undefined || !isStillOpen) return available;
  return Decimal(available).plus(fundsSetAside(original).amount).toFixed();
}

/** A draft at a price, with its `terms` once they are complete and can be placed. */
export function useTargetDraft(draft) {
  const {side, asset, currency, expiresAt, original} = draft;
  const pair = pairOf(asset, currency);
  const {price: market, limits, obstacle, change, ...facts} = useFacts(draft);
  const openOrders = useOpenOrders();
  const isReplacing = openOrders.some(({id}) => id === original?.id);
  const available = availableFor(draft, facts.available, isReplacing);

  const firstName = side === 'buy' ? 'below' : 'above';
  const texts = draft.targets ?? {
    [firstName]: suggestedText(side, firstName, market),
  };
  // Once shown, a suggestion must not move with the market.
  useEffect(() => {
    if (!draft.targets && market) change({targets: texts});
  });

  const targets = TARGET_NAMES.filter(name => name in texts).map(name =>
    readTarget(name, texts[name], {side, currency, pair, market}),
  );
  const prices = Object.fromEntries(
    targets.map(({name, price}) => [name, price]),
  );
  const outcome = estimate(draft, {
    payMethod: 'balance',
    price: prices.above ?? prices.below ?? market,
    available,
    limits,
  });
  const isComplete =
    outcome.priced && targets.every(({price, problem}) => price && !problem);
  const order = isComplete && {
    pair,
    side,
    ...(side === 'buy' ? outcome.wanted : {amount: outcome.priced.amount}),
    ...prices,
    ...(expiresAt && {expiresAt}),
    ...(original && {replaces: original.id}),
  };
  const problem =
    outcome.problem ??
    (order && market ? targetProblem(order, market, limits) : undefined);
  const isFull = !original && openOrders.length >= MAX_OPEN_ORDERS;

  const setTarget = (name, text) => change({targets: {...texts, [name]: text}});
  const priceField = ({name, text, price}) => ({
    text,
    decimals: PRICE_DECIMALS,
    parse: typed => parsePrice(typed, currency),
    spell: unambiguous,
    onChange: typed => setTarget(name, typed),
    onLeave: () => price && setTarget(name, targetText(price)),
  });

  return {
    ...draft,
    ...outcome,
    payMethod: 'balance',
    pair,
    market,
    available,
    problem,
    obstacle: obstacle ?? (isFull ? ORDER_LIMIT : undefined),
    text: shownText(draft, outcome),
    texts,
    targets,
    terms: order && !problem ? order : undefined,
    priceFields: Object.fromEntries(
      targets.map(target => [target.name, priceField(target)]),
    ),
    change,
    setTarget,
  };
}
