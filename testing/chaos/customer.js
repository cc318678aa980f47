import {PASSWORD, TEST_SETTINGS} from '../launchServer.js';
import {createActions} from './actions.js';
import {createClient} from './client.js';

const OPENING_BALANCES = {
  EUR: '2000.00',
  GBP: '500.00',
  BTC: '0.05',
  ETH: '0.5',
};
// Each customer is on two devices at once, so that their own requests race.
const DEVICES = 2;
const ACTIONS_A_TOKEN = 200;
// By then fees and withdrawals have worn their money down, and most answers would be refusals.
const TOKENS_A_CUSTOMER = 3;

/** A customer who acts at random, and notes in a `diary` everything that was acknowledged. */
export async function createCustomer(actor) {
  let session;
  const client = createClient(actor, () => session?.accessToken);
  session = await client.post('/sandbox/users', {
    password: PASSWORD,
    balances: OPENING_BALANCES,
  });
  const playMoney = (await client.get('/deposits')).items;
  const diary = {
    userId: session.user.id,
    opening: OPENING_BALANCES,
    orders: new Map(),
    plans: new Map(),
    deposits: new Map(playMoney.map(deposit => [deposit.id, deposit])),
    withdrawals: new Map(),
    /** The orders and deposits whose money has really been sent. */
    paid: new Set(),
    chargedBack: undefined,
  };
  const actions = createActions({
    ...actor,
    client,
    staff: createClient(actor, () => TEST_SETTINGS.OPS_TOKEN),
    email: session.user.email,
    password: PASSWORD,
    diary,
  });

  async function renewTokens() {
    const {refreshToken} = session;
    session = await client.post('/auth/refresh', {refreshToken});
    actor.tally.add('customers', 'sign-ins renewed');
  }

  async function useDevice(isOver) {
    for (let n = 0; n < ACTIONS_A_TOKEN / DEVICES && !isOver(); n++)
      await actor.random.pick(actions.usual)();
  }

  /** Acts until the customer retires or `isOver()`. */
  async function act(isOver) {
    for (let n = 0; n < TOKENS_A_CUSTOMER && !isOver(); n++) {
      await renewTokens();
      await Promise.all(Array.from({length: DEVICES}, () => useDevice(isOver)));
    }
    await actions.chargeBack();
  }

  actor.tally.add('customers', 'accounts opened');
  return {diary, act};
}
