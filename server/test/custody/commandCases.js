import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readAddressFile} from '../../src/operations/addressFile.js';
import {opsCommand} from '../../src/operations/commands.js';
import {BITCOIN, balanceOf, postWithdrawal} from './support.js';

export function commandCases(server) {
  async function ops(context, ...words) {
    Object.assign(process.env, {
      EXCHANGE_URL: server.url,
      OPS_TOKEN: server.parts.settings.opsToken,
    });
    const {mock} = context.mock.method(console, 'log', () => {});
    await opsCommand().parseAsync(words, {from: 'user'});
    const [output] = mock.calls[0].arguments;
    mock.restore();
    return JSON.parse(output);
  }

  test('staff report a transfer, then list and release its withdrawal', async context => {
    const account = await server.createUser();
    const {address} = await account.api.get('/deposit-addresses/BTC');
    await ops(
      context,
      'transfer',
      'btc',
      '0,5',
      `--address=${address}`,
      '--tx-hash=f1',
      '--status=confirmed',
    );
    assert.equal((await balanceOf(account, 'BTC')).available, '0.5');

    await postWithdrawal(server, account, {
      asset: 'BTC',
      amount: '0.5',
      address: BITCOIN,
    });
    const [{id, net}] = await ops(context, 'withdrawals', 'list');
    assert.equal(net, '0.4998');
    assert.equal(
      (await ops(context, 'withdrawals', 'release', id, '--tx-hash=f2')).status,
      'sent',
    );
    await assert.rejects(
      ops(context, 'withdrawals', 'reject', id, 'Late'),
      /already sent/,
    );
  });

  test('an address file is read as a spreadsheet saves it, and a bad line is named', () => {
    const read = text => readAddressFile(Buffer.from(text), 'BTC');
    const saved = `\ufeffCold wallet\r\n\r\nIndex;Address\r\n0;"${BITCOIN}"\r\n;\r\n`;
    assert.deepEqual(read(saved), [BITCOIN]);
    assert.throws(() => read(`${BITCOIN}\n\n${BITCOIN}x\n`), /Line 3/);
  });
}
