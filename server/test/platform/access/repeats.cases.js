import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {before, describe, test} from 'node:test';
import {
  NEW_PASSWORD,
  PASSWORD,
  call,
  guarded,
  newEmail,
  server,
  signUp,
  trader,
} from '../../accounts/support.js';
import {blankPhoto, formOf} from '../../identity/forms.js';
import {
  BUY,
  DEPOSIT,
  FUNDS,
  PLAN,
  SWEEP,
  TARGET,
  WITHDRAWAL,
} from './belongings.js';
import {newNetwork, readRoutes} from './routes.js';

const TICKET = {subject: 'A question', body: 'Where is my statement?'};

const staff = () => ({accessToken: server.parts.settings.opsToken});
const byTrader = body => async () => ({as: await trader(FUNDS), body});

/** Another message comes between the two, since the same words twice running count once anyway. */
const replyBy = writerOf => async () => {
  const owner = await trader();
  const {id} = await owner.api.post('/tickets', TICKET);
  return {
    as: writerOf(owner),
    id,
    body: {body: 'Any news?'},
    meanwhile: () => owner.api.post(`/tickets/${id}/replies`, {body: 'Hello'}),
    made: ({replies}) =>
      replies.filter(({body}) => body === 'Any news?').map(reply => reply.id),
  };
};

/** For each route that creates something, a request that it accepts. `made` names what a reply shows. */
const REQUESTS = {
  'POST /auth/signup': () => ({
    body: {email: newEmail(), password: PASSWORD, country: 'IE'},
    from: newNetwork(),
    made: ({user}) => user.id,
  }),
  'POST /auth/login': async () => {
    const {user, recoveryCodes} = await guarded();
    return {
      body: {email: user.email, password: PASSWORD, code: recoveryCodes[0]},
      from: newNetwork(),
      made: reply => reply.user.id,
    };
  },
  'POST /me/password': byTrader({
    password: PASSWORD,
    newPassword: NEW_PASSWORD,
  }),
  'POST /me/recovery-codes': async () => {
    const as = await guarded();
    return {
      as,
      body: {password: PASSWORD, code: as.recoveryCodes[0]},
      made: ({recoveryCodes}) => recoveryCodes,
    };
  },
  'POST /kyc': async () => {
    const photo = await blankPhoto(64, 64);
    return {
      as: await signUp({}, {from: newNetwork()}),
      body: formOf({document: photo, selfie: photo}),
      made: ({id, submissionsLeft}) => [id, submissionsLeft],
    };
  },
  'POST /orders': async () => {
    const as = await trader(FUNDS);
    return {as, body: {quoteToken: (await as.api.post('/quotes', BUY)).token}};
  },
  'POST /target-orders': byTrader(TARGET),
  'POST /plans': byTrader(PLAN),
  'POST /deposits': byTrader(DEPOSIT),
  'POST /withdrawals': byTrader({...WITHDRAWAL, password: PASSWORD}),
  'POST /saved-addresses': byTrader({...WITHDRAWAL, label: 'Mine'}),
  'POST /sweeps': byTrader(SWEEP),
  'POST /remainders': async () => ({
    as: await trader({EUR: '3.07'}),
    body: {assets: ['EUR']},
  }),
  'POST /ops/hedges': () => ({
    as: staff(),
    body: {
      side: 'buy',
      asset: 'BTC',
      amount: '0.01',
      totalEur: '600.00',
      reference: randomUUID(),
    },
    made: ({createdAt}) => createdAt,
  }),
  'POST /alerts': byTrader({
    pair: 'BTC-EUR',
    direction: 'above',
    price: '900000',
  }),
  'POST /tickets': async () => ({
    ...(await byTrader(TICKET)()),
    meanwhile: ({id}) => server.ops.post(`/ops/tickets/${id}/close`),
  }),
  'POST /tickets/{id}/replies': replyBy(owner => owner),
  'POST /ops/tickets/{id}/replies': replyBy(staff),
};

// A quote is signed and not stored, so a second one changes nothing.
// A staff key's token is not stored either, so a key whose reply was lost serves nobody.
const HARMLESS_TWICE = ['POST /quotes', 'POST /ops/keys'];

export const describeRepeats = () =>
  describe('a request that creates something', () => {
    before(() => server.api.post('/sandbox/market', {mode: 'held'}));

    test('is tried here, for every route that answers 201 or 202 or takes a key', async () => {
      const routes = await readRoutes();
      const untried = [...routes.open, ...routes.guarded]
        .filter(({creates}) => creates)
        .map(({name}) => name)
        .filter(name => !(name in REQUESTS || HARMLESS_TWICE.includes(name)));
      assert.deepEqual(untried, []);
    });

    for (const [name, requestOf] of Object.entries(REQUESTS)) {
      test(`makes one, however often ${name} is sent`, async () => {
        const {
          id,
          meanwhile,
          made = reply => reply.id,
          ...request
        } = await requestOf();
        const headers = {'idempotency-key': randomUUID()};
        const send = () =>
          call(name.replace('{id}', id), {...request, headers});
        const [first, twin] = await Promise.all([send(), send()]);
        await meanwhile?.(first);
        const later = await send();
        assert.equal(later.status, 200, later.text);
        assert.ok(made(first), first.text);
        assert.deepEqual([made(twin), made(later)], [made(first), made(first)]);
      });
    }

    test('is refused if its key was spent on another, unless by another user', async () => {
      const headers = {'idempotency-key': randomUUID()};
      const send = (as, subject) =>
        call('POST /tickets', {as, headers, body: {...TICKET, subject}});
      const as = await trader();
      await send(as, 'The first');
      assert.equal(
        (await send(as, 'The second')).error.code,
        'idempotency_conflict',
      );
      assert.equal(
        (await send(await trader(), 'The second')).subject,
        'The second',
      );
    });
  });
