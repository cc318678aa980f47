import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {DELIVERIES} from '../../server/src/sandbox/skrill/reports.js';
import {eventually} from '../eventually.js';
import {withdrawalCode} from '../withdrawalCode.js';
import {createWaitingActions} from './waitingOrders.js';

const PAIRS = ['BTC-EUR', 'ETH-EUR', 'BTC-GBP'];
const METHODS = ['card', 'card', 'skrill'];
// The example address of BIP 173.
const BITCOIN_ADDRESS = 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4';
const TRADES_TO_EACH_OTHER_ACTION = 16;
const PRICE_MOVE_CHANCE = 0.2;

const newTxHash = () => randomBytes(32).toString('hex');

/** What a customer may do: the `usual` actions, each listed as often as it is likely, and `chargeBack`. */
export function createActions({
  random,
  tally,
  client,
  staff,
  email,
  password,
  diary,
}) {
  const credited = [];

  function note(kind, operation, record) {
    if (!record) return undefined;
    diary[kind].set(record.id, record);
    tally.add('operations', operation);
    return record;
  }

  const cash = (low, high) =>
    `${random.between(low, high)}.${random.between(10, 99)}`;
  const someBitcoin = () => `0.001${random.between(1, 9)}`;
  /** Picks one of the lists, and runs all its steps at the same moment. */
  const race = choices => Promise.all(random.pick(choices).map(step => step()));

  async function order(operation, terms) {
    const quote = await client.post(
      '/quotes',
      terms.from ? terms : {pair: random.pick(PAIRS), ...terms},
      ['insufficient_balance', 'card_limit', 'house_limit'],
    );
    if (!quote) return undefined;
    const placed = await client.post('/orders', {quoteToken: quote.token}, [
      'quote_expired',
      'house_limit',
      'card_limit',
      'too_many_pending',
    ]);
    return note('orders', operation, placed);
  }

  async function settle(reference, outcome) {
    const delivery = random.pick(DELIVERIES);
    const {delivered} = await client.post('/sandbox/payments', {
      reference,
      outcome,
      delivery,
    });
    if (outcome === 'paid') diary.paid.add(reference);
    if (outcome === 'paid' && delivered) credited.push(reference);
    tally.add('provider reports', delivery);
    return delivered;
  }

  /** It freezes the account, so nothing can follow it. */
  async function chargeBack() {
    if (credited.length === 0) return;
    diary.chargedBack = random.pick(credited);
    await eventually(async () =>
      assert.ok(await settle(diary.chargedBack, 'chargeback')),
    );
    tally.add('customers', 'payments charged back');
  }

  function finishCheckout(kind, {id}) {
    const pay = () => settle(id, 'paid');
    const decline = () => settle(id, 'declined');
    const cancel = async () =>
      note(
        kind,
        'cancellations',
        await client.post(`/${kind}/${id}/cancel`, {}, ['not_cancellable']),
      );
    return race([[pay], [pay], [decline], [cancel], [pay, cancel]]);
  }

  const trade = () =>
    order('orders from a balance', {
      side: random.pick(['buy', 'sell']),
      payMethod: 'balance',
      fiatAmount: cash(20, 200),
    });

  const convert = () =>
    order(
      'conversions',
      random.pick([
        {from: 'BTC', to: 'ETH', amount: someBitcoin()},
        {from: 'ETH', to: 'BTC', amount: `0.0${random.between(10, 40)}`},
      ]),
    );

  /** Far enough, often, to undo the quotes and the checkouts that are open. */
  async function movePrice() {
    if (!random.chance(PRICE_MOVE_CHANCE)) return;
    const {rates} = await client.get('/rates');
    const euros = random.between(3000, 3150);
    await client.post('/sandbox/market', {
      prices: {
        'ETH-EUR': `${euros}`,
        'ETH-GBP': (euros * rates.GBP).toFixed(2),
      },
    });
    tally.add('market', 'jumps in price');
  }

  async function buyThroughProvider() {
    const placed = await order('orders by card or e-wallet', {
      side: 'buy',
      payMethod: random.pick(METHODS),
      fiatAmount: cash(20, 60),
    });
    if (placed) await finishCheckout('orders', placed);
  }

  async function depositCash() {
    const made = await client.post(
      '/deposits',
      {asset: 'EUR', amount: cash(20, 60), method: random.pick(METHODS)},
      ['card_limit', 'too_many_pending'],
    );
    if (note('deposits', 'cash deposits', made))
      await finishCheckout('deposits', made);
  }

  async function depositCoins() {
    const {asset, address} = await client.get('/deposit-addresses/BTC');
    const sent = {asset, address, amount: someBitcoin(), txHash: newTxHash()};
    const report = status => () =>
      staff.post('/ops/transfers', {...sent, status});
    const [seen, confirmed] = [report('pending'), report('confirmed')];
    const [{id}] = await race([[confirmed], [seen, confirmed]]);
    note('deposits', 'coin deposits', {...sent, id, status: 'completed'});
    diary.paid.add(id);
  }

  async function withdraw() {
    const request = random.pick([
      {asset: 'BTC', amount: someBitcoin(), address: BITCOIN_ADDRESS},
      {asset: 'EUR', amount: cash(10, 40), method: 'skrill'},
      {asset: 'EUR', amount: cash(10, 40), method: 'card'},
    ]);
    const made = await client.post('/withdrawals', {...request, password}, [
      'insufficient_balance',
      'no_payout_wallet',
      'above_maximum',
      'funds_on_hold',
    ]);
    if (!note('withdrawals', 'withdrawals', made)) return;
    if (made.status === 'requested') {
      const code = await withdrawalCode(client, email, made);
      await client.post(`/withdrawals/${made.id}/confirm`, {code});
    }
    const cancel = async () =>
      note(
        'withdrawals',
        'cancellations',
        await client.post(`/withdrawals/${made.id}/cancel`, {}, [
          'not_cancellable',
        ]),
      );
    const decide = (decision, body) => async () =>
      note(
        'withdrawals',
        'releases and rejections',
        await staff.post(`/ops/withdrawals/${made.id}/${decision}`, body, [
          'already_decided',
          'payout_started',
          'funds_on_hold',
        ]),
      );
    const release = decide(
      'release',
      made.asset === 'BTC' ? {txHash: newTxHash()} : {},
    );
    const reject = decide('reject', {reason: 'Refused by the bank test'});
    await race([[release], [reject], [release, reject], [release, cancel], []]);
  }

  const usual = [
    ...Array(TRADES_TO_EACH_OTHER_ACTION).fill(trade),
    convert,
    ...createWaitingActions({random, client, note, race, movePrice}),
    buyThroughProvider,
    buyThroughProvider,
    depositCash,
    depositCoins,
    withdraw,
    movePrice,
  ];
  return {usual, chargeBack};
}
