import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseAddress} from '@exchange/core/addresses';
import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {balanceOf, newTxHash, postWithdrawal, refuses} from './support.js';

export function depositCases(server) {
  const report = transfer => server.ops.post('/ops/transfers', transfer);
  const conflicts = transfer =>
    refuses(report(transfer), 409, 'transfer_conflict');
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
    const hash = newTxHash();
    const transfer = {...to, amount: '0.25', txHash: hash};
    await report({...transfer, status: 'pending'});
    assert.equal((await depositsOf(account))[0].status, 'pending');
    assert.equal((await balanceOf(account, 'BTC')).available, '0');

    await Promise.all(
      [hash, hash.toUpperCase(), `0x${hash}`, hash].map(txHash =>
        report({...transfer, txHash, status: 'confirmed'}),
      ),
    );
    await report({...transfer, status: 'pending'});
    await conflicts({...transfer, status: 'dropped'});
    await conflicts({...transfer, amount: '1', status: 'confirmed'});
    assert.deepEqual(
      (await depositsOf(account)).map(({status}) => status),
      ['completed'],
    );
    assert.equal((await balanceOf(account, 'BTC')).available, '0.25');
  });

  test('a payment under a second output is credited only if staff say that it is another', async () => {
    const {account, to} = await customerOf('BTC');
    const transfer = {
      ...to,
      amount: '0.25',
      txHash: newTxHash(),
      status: 'confirmed',
    };
    await Promise.allSettled(
      [1, 2, 3].map(output => report({...transfer, output})),
    );
    await conflicts(transfer);
    assert.equal((await balanceOf(account, 'BTC')).available, '0.25');

    await report({...transfer, anotherOutput: true});
    await report(transfer);
    await report({...transfer, output: 4, amount: '0.1'});
    assert.equal((await balanceOf(account, 'BTC')).available, '0.6');
  });

  for (const [asset, txHash, refusal] of [
    ['BTC', newTxHash(), [400, 'invalid_request']],
    // Without its last letter, this is still 32 bytes.
    [
      'IOTA',
      'HgVyQ3kUa8f5Zp1nR7cWm2TxE9sLbD4jNq6YhK3vGtAu',
      [409, 'transfer_conflict'],
    ],
  ]) {
    test(`a hash of ${asset} that is cut short does not pass for another transfer`, async () => {
      const {account, to} = await customerOf(asset);
      const transfer = {...to, amount: '3', status: 'confirmed'};
      const cutBy = letters =>
        report({...transfer, txHash: txHash.slice(0, -letters)});
      await report({...transfer, txHash});
      await refuses(cutBy(1), ...refusal);
      await refuses(cutBy(20), 400, 'invalid_request');
      assert.equal((await balanceOf(account, asset)).available, '3');
    });
  }

  test('staff correct a transfer’s amount and memo until it is confirmed', async () => {
    const [wrong, right] = [await customerOf('XRP'), await customerOf('XRP')];
    const seenBy = async ({account}) =>
      (await depositsOf(account)).map(
        ({amount, status}) => `${amount} ${status}`,
      );
    const first = {
      ...wrong.to,
      amount: '90',
      txHash: newTxHash(),
      status: 'pending',
    };
    await report(first);
    await conflicts({...first, amount: '9'});
    await report({...first, amount: '9', correction: true});
    assert.deepEqual(await seenBy(wrong), ['9 pending']);

    const corrected = {...first, ...right.to, amount: '9'};
    await report({...corrected, correction: true});
    await report({...corrected, status: 'confirmed'});
    await conflicts({...first, correction: true});
    assert.deepEqual(await seenBy(wrong), ['9 failed']);
    assert.deepEqual(await seenBy(right), ['9 completed']);
    assert.equal((await balanceOf(wrong.account, 'XRP')).available, '0');
    assert.equal((await balanceOf(right.account, 'XRP')).available, '9');
  });

  test('a dropped transfer fails, and is credited if it confirms after all', async () => {
    const {account, to} = await customerOf('ADA');
    const transfer = {...to, amount: '7', txHash: newTxHash()};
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
    await report({...transfer, txHash: newTxHash()});
    const untagged = {...transfer, txHash: newTxHash(), memo: null};
    await report(untagged);
    await report(untagged);

    assert.equal((await balanceOf(account, 'XRP')).available, '40');
    assert.deepEqual(await depositsOf(other.account), []);
    const {items} = await server.ops.get('/ops/suspense');
    assert.equal(items.filter(({asset}) => asset === 'XRP').length, 1);
    await refuses(
      report({...transfer, txHash: newTxHash(), amount: '0.0000001'}),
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
