import {randomBytes} from 'node:crypto';
import {DELIVERIES} from '../../server/src/sandbox/skrill/reports.js';
import {TEST_SETTINGS} from '../launchServer.js';
import {createClient} from './client.js';

const OPENING_BALANCES = {
  EUR: '2000.00',
  GBP: '500.00',
  BTC: '0.05',
  ETH: '0.5',
};
const PAIRS = ['BTC-EUR', 'ETH-EUR', 'BTC-GBP'];
const METHODS = ['card', 'card', 'skrill'];
// The example address of BIP 173.
const BITCOIN_ADDRESS = 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4';

/** A customer who acts at random, and notes in a `diary` everything that was acknowledged. */
export async function createCustomer({cluster, random, tally}) {
  const {user, accessToken, password} = await cluster.servers[0].createUser({
    balances: OPENING_BALANCES,
  });
  const clientFor = token => createClient({cluster, random, tally, token});
  const client = clientFor(accessToken);
  const staff = clientFor(TEST_SETTINGS.OPS_TOKEN);
  const diary = {
    userId: user.id,
    opening: OPENING_BALANCES,
    orders: new Map(),
    deposits: new Map(),
    withdrawals: new Map(),
    paid: new Set(),
  };

  function note(kind, record) {
    if (!record) return undefined;
    diary[kind].set(record.id, record);
    tally.add('operations');
    return record;
  }

  const cash = (low, high) =>
    `${random.between(low, high)}.${random.between(10, 99)}`;

  async function order(terms) {
    const quote = await client.post(
      '/quotes',
      {pair: random.pick(PAIRS), ...terms},
      ['insufficient_balance', 'card_limit'],
    );
    if (!quote) return undefined;
    const refusals = ['quote_expired', 'card_limit', 'too_many_pending'];
    return note(
      'orders',
      await client.post('/orders', {quoteToken: quote.token}, refusals),
    );
  }

  async function settle(reference, outcome) {
    const delivery = random.pick(DELIVERIES);
    await client.post('/sandbox/payments', {reference, outcome, delivery});
    if (outcome === 'paid') diary.paid.add(reference);
    tally.add(`reports ${delivery === 'once' ? 'sent once' : delivery}`);
  }

  /** Pays, is declined, cancels, or cancels and pays at the same moment. */
  async function finishCheckout(kind, {id}) {
    const pay = () => settle(id, 'paid');
    const decline = () => settle(id, 'declined');
    const cancel = async () =>
      note(
        kind,
        await client.post(`/${kind}/${id}/cancel`, {}, ['not_cancellable']),
      );
    const steps = random.pick([
      [pay],
      [pay],
      [decline],
      [cancel],
      [pay, cancel],
    ]);
    await Promise.all(steps.map(step => step()));
  }

  const trade = () =>
    order({
      side: random.pick(['buy', 'sell']),
      payMethod: 'balance',
      fiatAmount: cash(20, 400),
    });

  async function buyThroughProvider() {
    const placed = await order({
      side: 'buy',
      payMethod: random.pick(METHODS),
      fiatAmount: cash(20, 60),
    });
    if (placed) await finishCheckout('orders', placed);
  }

  async function deposit() {
    const request = {
      asset: 'EUR',
      amount: cash(20, 60),
      method: random.pick(METHODS),
    };
    const made = await client.post('/deposits', request, [
      'card_limit',
      'too_many_pending',
    ]);
    if (note('deposits', made)) await finishCheckout('deposits', made);
  }

  async function withdraw() {
    const request = random.pick([
      {
        asset: 'BTC',
        amount: `0.001${random.between(1, 9)}`,
        address: BITCOIN_ADDRESS,
      },
      {asset: 'EUR', amount: cash(10, 40), method: 'skrill'},
    ]);
    const made = await client.post('/withdrawals', {...request, password}, [
      'insufficient_balance',
      'no_payout_wallet',
    ]);
    if (!note('withdrawals', made)) return;
    const decide = (decision, body) => async () =>
      note(
        'withdrawals',
        await staff.post(`/ops/withdrawals/${made.id}/${decision}`, body, [
          'already_decided',
          'payout_started',
        ]),
      );
    const release = decide(
      'release',
      made.asset === 'BTC' ? {txHash: randomBytes(32).toString('hex')} : {},
    );
    const reject = decide('reject', {reason: 'Refused by the bank test'});
    const steps = random.pick([[release], [reject], [release, reject], []]);
    await Promise.all(steps.map(step => step()));
  }

  const actions = [
    ...Array(12).fill(trade),
    buyThroughProvider,
    buyThroughProvider,
    deposit,
    withdraw,
  ];
  return {diary, act: () => random.pick(actions)()};
}
