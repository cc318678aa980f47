import {priceTrade} from '@exchange/core/pricing';
import {newOrder} from './orderRows.js';

/** Sells a user's coins at the market on staff's word, frozen or not. `tx` holds the user's lock. */
export const createStaffSale =
  ({clock, market, fill}) =>
  (tx, user, {pair, amount}) => {
    const terms = {userId: user.id, pair, side: 'sell'};
    const sale = priceTrade({...terms, amount, price: market.freshPrice(pair)});
    const order = newOrder({...terms, ...sale}, clock.now());
    return fill(tx, {order, user, isByStaff: true});
  };
