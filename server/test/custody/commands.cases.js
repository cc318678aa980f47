import assert from 'node:assert/strict';
import {mkdtemp, readFile, rm, stat, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, before, mock, test} from 'node:test';
import {openTimeOf} from '@exchange/core/candles';
import {DAY_MS} from '@exchange/core/durations';
import {eventually} from '../../../testing/eventually.js';
import {confirmed} from '../../../testing/withdrawalCode.js';
import {opsCommand} from '../../src/operations/cli/commands.js';
import {submit} from '../identity/forms.js';
import {
  BITCOIN,
  balanceOf,
  newTxHash,
  postWithdrawal,
  refuses,
} from './support.js';

export function commandCases(server) {
  let folder;
  before(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'exchange-ops-'));
    Object.assign(process.env, {
      EXCHANGE_URL: server.url,
      OPS_TOKEN: server.parts.settings.opsToken,
    });
  });
  after(() => rm(folder, {recursive: true}));

  /** Runs a command, whose `words` may hold spaces, and resolves with the JSON that it prints. */
  async function ops(command, ...words) {
    const printing = mock.method(console, 'log', () => {}).mock;
    try {
      await opsCommand().parseAsync([...command.split(' '), ...words], {
        from: 'user',
      });
      return JSON.parse(printing.calls[0].arguments[0]);
    } finally {
      printing.restore();
    }
  }

  async function fileOf(name, content) {
    await writeFile(path.join(folder, name), content);
    return path.join(folder, name);
  }

  const ownedBy =
    ({user}) =>
    item =>
      item.userId === user.id;

  test('staff report a transfer, then list and release its withdrawal', async () => {
    const account = await server.createUser();
    const {address} = await account.api.get('/deposit-addresses/BTC');
    const to = `--address ${address} --tx-hash ${newTxHash()}`;
    await ops(`transfer btc 2,5 ${to}`);
    await ops(`transfer btc 0,25 ${to} --status confirmed --correction`);
    await ops(
      `transfer btc 0,25 ${to} --status confirmed --output 1 --another-output`,
    );
    assert.equal((await balanceOf(account, 'BTC')).available, '0.5');

    const {withdrawal} = await postWithdrawal(server, account, {
      asset: 'BTC',
      amount: '0.5',
      address: BITCOIN,
    });
    await confirmed(account, withdrawal);
    const {id, net} = (await ops('withdrawals list')).find(ownedBy(account));
    assert.equal(net, '0.4998');
    const released = await ops(`withdrawals release ${id} --tx-hash f2`);
    assert.equal(released.status, 'sent');
    await assert.rejects(ops(`withdrawals reject ${id} Late`), /already sent/);
  });

  test('a key is made, used in place of the token, traced and revoked', async t => {
    const {id, token} = await ops('keys create Anna treasury');
    t.after(() => delete process.env.OPS_KEY);
    process.env.OPS_KEY = token;
    await ops('resume');
    await assert.rejects(
      ops('audit'),
      /needs a metrics key, and yours is a treasury/,
    );
    delete process.env.OPS_KEY;
    const {items} = await ops('log --key Anna');
    assert.deepEqual(items.at(-1).details, {paused: false});
    await ops(`keys revoke ${id}`);
    assert.deepEqual(await ops('keys list'), []);
  });

  test('an address file is read as a spreadsheet saves it, and a bad line is named', async () => {
    const account = 'exchangecold';
    const load = async content =>
      ops('addresses load eos', await fileOf('eos.csv', content));
    await assert.rejects(load(`${account}\n\n${account}!\n`), /Line 3/);
    const saved = `\ufeffCold wallet\r\n\r\nIndex;Address\r\n0;"${account}"\r\n;\r\n`;
    assert.deepEqual(await load(saved), {added: 1, alreadyKnown: 0});
    assert.deepEqual(
      await load(Buffer.from(`\ufeff["${account}"]`, 'utf16le')),
      {added: 0, alreadyKnown: 1},
    );
    const {loaded} = (await ops('addresses list')).find(
      ({asset}) => asset === 'EOS',
    );
    assert.ok(loaded >= 1);
  });

  test('coins sent without their tag are credited to their sender, or returned, once', async () => {
    const account = await server.createUser();
    const {address} = await account.api.get('/deposit-addresses/XRP');
    async function sendWithoutTag(hash) {
      await ops(
        `transfer XRP 25.5 --address ${address} --tx-hash ${hash} --status confirmed`,
      );
      return (await ops('suspense list')).find(({reason}) =>
        reason.includes(hash),
      );
    }
    const txHash = newTxHash();
    const claimed = await sendWithoutTag(txHash);
    await Promise.all(
      [1, 2].map(() =>
        server.ops.post(`/ops/suspense/${claimed.id}/resolve`, {
          outcome: 'credited',
          userId: account.user.id,
        }),
      ),
    );
    await ops(`suspense credit ${claimed.id} ${account.user.id}`);
    assert.equal(await sendWithoutTag(txHash), undefined);
    await assert.rejects(
      ops(`suspense returned ${claimed.id}`),
      /already credited/,
    );

    const unclaimed = await sendWithoutTag(newTxHash());
    assert.equal(
      (await ops(`suspense returned ${unclaimed.id}`)).resolution,
      'returned',
    );
    assert.equal((await balanceOf(account, 'XRP')).available, '25.5');
    const {items} = await account.api.get('/deposits');
    assert.deepEqual(
      items.map(({status, providerRef}) => [status, providerRef]),
      [['completed', txHash]],
    );
    assert.deepEqual(await ops('audit'), {ok: true, problems: []});
  });

  test('staff find a customer by address, and freeze and unfreeze them', async () => {
    const {api, user} = await server.createUser({balances: {EUR: '7.00'}});
    const found = await ops('customer', ` ${user.email.toUpperCase()}`);
    assert.deepEqual(
      [found.id, found.balances],
      [user.id, [{asset: 'EUR', available: '7.00', locked: '0.00'}]],
    );
    await assert.rejects(
      ops('customer nobody@example.com'),
      /no such customer/,
    );

    await ops(`freeze ${user.id}`);
    assert.equal((await ops(`customer ${user.id}`)).frozen, true);
    await refuses(api.get('/deposit-addresses/BTC'), 403, 'account_frozen');
    await ops(`unfreeze ${user.id}`);
    await api.get('/deposit-addresses/BTC');
  });

  test('staff give a customer another address, but not one that is taken', async () => {
    const [{user}, other] = [
      await server.createUser(),
      await server.createUser(),
    ];
    const setEmail = text => ops(`set-email ${user.id} ${text} --confirmed`);
    await assert.rejects(setEmail(other.user.email), /Another account/);
    await assert.rejects(setEmail('meant.example.com'), /Enter an e-mail/);
    const {email, emailConfirmed} = await setEmail('Meant@Example.com');
    assert.deepEqual([email, emailConfirmed], ['meant@example.com', true]);
  });

  test('a chargeback is listed', async () => {
    const account = await server.createUser();
    const {id} = await account.api.post('/deposits', {
      asset: 'EUR',
      amount: '20',
      method: 'card',
    });
    for (const outcome of ['paid', 'chargeback'])
      await server.api.post('/sandbox/payments', {reference: id, outcome});
    assert.equal((await ops('chargebacks')).filter(ownedBy(account)).length, 1);
  });

  test('staff look at a verification and decide it', async () => {
    const account = await server.createUser({kycStatus: 'none'});
    const {id} = (await submit(server, account)).body;
    await eventually(async () =>
      assert.equal((await account.api.get('/kyc')).status, 'verified'),
    );
    assert.equal(
      (await ops(`verifications show ${id}`)).email,
      account.user.email,
    );
    const file = path.join(folder, 'selfie.jpg');
    await ops(`verifications photo ${id} selfie`, file);
    assert.equal((await readFile(file)).toString('hex', 0, 2), 'ffd8');
    assert.equal((await stat(file)).mode & 0o777, 0o600);

    await ops(`verifications reject ${id}`, 'The photo is blurred');
    assert.ok(
      (await ops('verifications list --status rejected')).some(
        ownedBy(account),
      ),
    );
    await ops(`verifications approve ${id}`);
    assert.equal((await account.api.get('/kyc')).status, 'verified');
  });

  test('staff answer and close a ticket', async () => {
    const account = await server.createUser();
    await account.api.post('/tickets', {subject: 'Help', body: 'Please'});
    const {id} = (await ops('tickets list')).find(ownedBy(account));
    const {replies} = await ops(`tickets reply ${id}`, 'On our way');
    assert.equal(replies[0].body, 'On our way');
    assert.equal((await ops(`tickets close ${id}`)).status, 'closed');
  });

  test('staff stop and start trading', async () => {
    assert.equal((await ops('pause')).paused, true);
    assert.deepEqual((await ops('disable-asset ada')).disabledAssets, ['ADA']);
    await ops('resume');
    const {paused, disabledAssets} = await ops('enable-asset ADA');
    assert.deepEqual([paused, disabledAssets], [false, []]);
    assert.equal((await ops('set-limits ada --band-pct 6')).bandPct, 6);
    assert.deepEqual(await ops('price-doubts'), []);
    await assert.rejects(ops('accept-price ada-eur'), /ADA-EUR has no suspect/);
  });

  test('a candle file is checked, then imported', async () => {
    const day = new Date(
      openTimeOf(Date.now(), '1d') - 3000 * DAY_MS,
    ).toISOString();
    const file = await fileOf(
      'btc.csv',
      `Date;Open;High;Low;Close\n${day};1,5;3;1;2\n`,
    );
    const run = (...options) =>
      ops('import-candles --pair btc/eur --interval 1d', file, ...options);
    assert.equal((await run('--check'))[0].open, '1.5');
    assert.deepEqual(await run(), {read: 1, stored: 1});
    assert.deepEqual(await run(), {read: 1, stored: 0});
  });

  test('a reserves report with a shortfall exits with 1', async () => {
    await server.createUser({balances: {LTC: '2'}});
    const {shortfall} = await ops('reserves record ltc --cold 1,5 --hot 0');
    assert.equal(shortfall, '0.5');
    await ops('reserves report');
    const {exitCode} = process;
    process.exitCode = undefined;
    assert.equal(exitCode, 1);
  });
}
