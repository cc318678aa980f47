import {generateKeyPairSync, randomUUID, sign} from 'node:crypto';
import {approvalText} from '@exchange/core/withdrawals';
import {withdrawalCode} from '../../../../testing/withdrawalCode.js';
import {
  PASSWORD,
  call,
  latestToken,
  newEmail,
  server,
  signIn,
} from '../../accounts/support.js';
import {BITCOIN} from '../../custody/support.js';
import {newNetwork} from './routes.js';

export const DEPOSIT = {asset: 'EUR', amount: '20', method: 'card'};
export const WITHDRAWAL = {asset: 'BTC', amount: '0.01', address: BITCOIN};
export const SWEEP = {assets: ['DOGE'], currency: 'EUR'};
export const REMAINDER = {assets: ['GBP']};
export const BUY = {pair: 'BTC-EUR', side: 'buy', fiatAmount: '50'};
export const TARGET = {...BUY, below: '1000'};
export const PLAN = {
  pair: 'BTC-EUR',
  fiatAmount: '20',
  every: 'week',
  startAt: '2099-01-01T09:00',
  timeZone: 'Europe/Berlin',
};
export const FUNDS = {EUR: '500.00', GBP: '1.00', BTC: '1', DOGE: '1'};

/** Enrols a biometric key, and gives its approval of a withdrawal. */
async function approvalBy({api}) {
  const {publicKey, privateKey} = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  await api.put('/biometric-key', {
    publicKey: publicKey
      .export({format: 'der', type: 'spki'})
      .toString('base64'),
    password: PASSWORD,
  });
  const {challenge} = await api.post('/biometric-key/challenge');
  const text = Buffer.from(approvalText(challenge, WITHDRAWAL));
  return {
    challenge,
    signature: sign('sha256', text, privateKey).toString('base64'),
  };
}

/** A customer who has one of everything. `ids` and `keys` hold what names each thing. */
export async function customerWithEverything() {
  const account = await server.createUser({
    password: PASSWORD,
    balances: FUNDS,
    emailConfirmed: false,
  });
  const {api, user} = account;
  const keys = {idempotency: randomUUID(), device: randomUUID()};
  const create = (path, body) =>
    call(`POST ${path}`, {
      as: account,
      body,
      headers: {'idempotency-key': keys.idempotency},
    });

  await api.post('/auth/resend-confirmation');
  keys.emailLink = await latestToken(account);
  // A withdrawal needs a confirmed address, and the link must stay unused.
  await server.parts.db.query(
    'UPDATE users SET email_confirmed = true WHERE id = $1',
    [user.id],
  );
  await api.post('/me/email', {email: newEmail(), password: PASSWORD});
  keys.changeLink = await latestToken(account);
  await signIn(user.email, PASSWORD, {from: newNetwork()});
  await api.post('/device-tokens', {token: keys.device, platform: 'ios'});
  const quote = await api.post('/quotes', {...BUY, payMethod: 'card'});
  const sale = await api.post('/quotes', {...BUY, side: 'sell'});
  Object.assign(keys, {
    quote: quote.token,
    quoteId: quote.id,
    saleQuote: sale.token,
  });
  const things = {
    user,
    otherSignIn: (await api.get('/me/sessions')).items[1],
    order: await create('/orders', {quoteToken: keys.quote}),
    deposit: await create('/deposits', DEPOSIT),
    coinDeposit: (await api.get('/deposits?asset=BTC')).items[0],
    withdrawal: await create('/withdrawals', {
      ...WITHDRAWAL,
      password: PASSWORD,
    }),
    savedAddress: await create('/saved-addresses', {
      ...WITHDRAWAL,
      label: 'Mine',
    }),
    sweep: await create('/sweeps', SWEEP),
    target: await create('/target-orders', TARGET),
    plan: await create('/plans', PLAN),
    remainder: await create('/remainders', REMAINDER),
    alert: await create('/alerts', {
      pair: 'BTC-EUR',
      direction: 'above',
      price: '900000',
    }),
    ticket: await create('/tickets', {
      subject: 'A question',
      body: 'Where is my statement?',
    }),
  };
  await server.ops.post(`/ops/tickets/${things.ticket.id}/replies`, {
    body: 'Under History.',
  });
  [things.notification] = (await api.get('/notifications')).items;
  keys.code = await withdrawalCode(api, user.email, things.withdrawal);
  keys.approval = await approvalBy(account);

  const ids = Object.fromEntries(
    Object.entries(things).map(([kind, {id}]) => [kind, id]),
  );
  return {...account, ids, keys};
}
