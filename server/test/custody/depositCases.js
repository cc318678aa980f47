import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseAddress} from '@exchange/core/addresses';
import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {balanceOf, postWithdrawal, refuses} from './support.js';

export function depositCases(server) {
  const report = transfer => server.ops.post('/ops/transfers', transfer);
  const depositsOf = async ({api}) => (await api.get('/deposits')).items;

  async function customerOf(asset) {
    const account = await server.createUser();
    const {address, memo} = await account.api.get(
      `/deposit-addresses/${asset}`,
    );
    return {account, to: {asset, address, memo}};
  }

  test('every coin has a lasting address, and no wallet would accept a sandbox one', async () => {
    const {api} = await server.createUser();
    for (const asset of CRYPTO_SYMBOLS) {
      const ask = () => api.get(`/deposit-addresses/${asset}`);
      const [first, second] = await Promise.all([ask(), ask()]);
      assert.deepEqual(first, second);
      assert.ok(parseAddress(first.address, asset).error);
      assert.equal(first.memo !== null, ['XRP', 'EOS'].includes(asset));
    }
    const stranger = await server.createUser({kycStatus: 'none'});
    await refuses(
      stranger.api.get('/deposit-addresses/BTC'),
      403,
      'not_verified',
    );
  });

  test('a loaded address gets one owner, for all its assets, and cannot be withdrawn to', async () => {
    const addresses = ['1', '2', '3'].map(digit => `0x${digit.repeat(40)}`);
    const load = (asset, list) =>
      server.ops.post('/ops/addresses', {asset, addresses: list});
    await refuses(load('ETH', [...addresses, '0x12']), 422, 'invalid_address');
    assert.deepEqual(await load('ETH', addresses), {added: 3, alreadyKnown: 0});
    assert.deepEqual(await load('ETH', addresses), {added: 0, alreadyKnown: 3});
    await load('XD', addresses);

    const customers = await Promise.all(addresses.map(() => customerOf('ETH')));
    assert.deepEqual(customers.map(({to}) => to.address).sort(), addresses);
    const {account, to} = customers[2];
    assert.equal(
      (await account.api.get('/deposit-addresses/XD')).address,
      to.address,
    );
    const own = await postWithdrawal(server, account, {
      asset: 'ETH',
      amount: '1',
      address: addresses[0],
    });
    assert.equal(own.code, 'invalid_address');
  });

  test('a transfer is pending until confirmed, and credited once however it is repeated', async () => {
    const {account, to} = await customerOf('BTC');
    const transfer = {...to, amount: '0.25', txHash: 'ab12'};
    await report({...transfer, status: 'pending'});
    assert.equal((await depositsOf(account))[0].status, 'pending');
    assert.equal((await balanceOf(account, 'BTC')).available, '0');

    await Promise.all(
      ['ab12', 'AB12', '0xab12', 'ab12'].map(txHash =>
        report({...transfer, txHash, status: 'confirmed'}),
      ),
    );
    await report({...transfer, status: 'pending'});
    await refuses(
      report({...transfer, status: 'dropped'}),
      409,
      'transfer_conflict',
    );
    await refuses(
      report({...transfer, amount: '1', status: 'confirmed'}),
      409,
      'transfer_conflict',
    );
    assert.deepEqual(
      (await depositsOf(account)).map(({status}) => status),
      ['completed'],
    );

    await report({...transfer, output: 1, status: 'confirmed'});
    assert.equal((await balanceOf(account, 'BTC')).available, '0.5');
  });

  test('a dropped transfer fails, and is credited if it confirms after all', async () => {
    const {account, to} = await customerOf('ADA');
    const transfer = {...to, amount: '7', txHash: 'cd34'};
    await report({...transfer, status: 'dropped'});
    assert.equal((await depositsOf(account))[0].status, 'failed');
    await report({...transfer, status: 'confirmed'});
    assert.equal((await balanceOf(account, 'ADA')).available, '7');
  });

  test('the memo picks the customer, even a frozen one; without it the coins go to suspense', async () => {
    const [{account, to}, other] = [
      await customerOf('XRP'),
      await customerOf('XRP'),
    ];
    assert.equal(to.address, other.to.address);
    await server.ops.post(`/ops/users/${account.user.id}/freeze`, {
      frozen: true,
    });
    const transfer = {...to, amount: '40', status: 'confirmed'};
    await report({...transfer, txHash: 'e1'});
    await report({...transfer, txHash: 'e2', memo: null});
    await report({...transfer, txHash: 'e2', memo: null});

    assert.equal((await balanceOf(account, 'XRP')).available, '40');
    assert.deepEqual(await depositsOf(other.account), []);
    const {items} = await server.ops.get('/ops/suspense');
    assert.equal(items.filter(({asset}) => asset === 'XRP').length, 1);
    await refuses(
      report({...transfer, txHash: 'e3', amount: '0.0000001'}),
      400,
      'invalid_request',
    );
  });

  test('the reserves report flags a shortfall, and less than 95% offline', async () => {
    await server.createUser({balances: {DOGE: '1000'}});
    const flagsWith = async (cold, hot) =>
      (await server.ops.post('/ops/reserves', {asset: 'DOGE', cold, hot}))
        .flags;
    assert.deepEqual(await flagsWith('950', '50'), []);
    assert.deepEqual(await flagsWith('950', '49.99999999'), ['shortfall']);
    assert.deepEqual(await flagsWith('950', '50.00000001'), [
      'too_little_offline',
    ]);
  });
}
