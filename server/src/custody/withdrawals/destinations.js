import {isFiat} from '@exchange/core/assets';
import {NO_PAYOUT_WALLET, readDestination} from '@exchange/core/withdrawals';
import {findWallet} from '../../payments/wallets.js';
import {invalid, unprocessable} from '../../platform/errors.js';

/** Skrill does not tell us which card paid, so a refund has no address of its own. */
const CARD = {method: 'card', address: 'The card that paid', memo: null};

const OUR_OWN = {
  code: 'invalid_address',
  message:
    'This is one of our own deposit addresses. Use an address outside the exchange',
};

/** Where a request wants its money sent, as `{method, address, memo}`. */
export function createDestinations({db, pool}) {
  async function ofCash(userId, {method, wallet: email}) {
    if (method === 'card') return CARD;
    if (!method && !email)
      throw invalid('Choose Skrill, Neteller or your card', 'method');
    const wallet = await findWallet(db, userId, {method, email: email?.trim()});
    if (!wallet)
      throw unprocessable(NO_PAYOUT_WALLET, email ? 'wallet' : 'method');
    return {method: wallet.method, address: wallet.email, memo: null};
  }

  async function ofCoins({asset, address: text = '', memo: typed}) {
    const {problem, address, account, memo} = readDestination({
      asset,
      address: text,
      memo: typed,
    });
    if (problem) throw unprocessable(problem, problem.field);
    if (await pool.find(db, account)) throw unprocessable(OUR_OWN, 'address');
    return {method: 'crypto', address, memo};
  }

  return {
    ofCoins,
    of: (userId, request) =>
      isFiat(request.asset) ? ofCash(userId, request) : ofCoins(request),
  };
}
