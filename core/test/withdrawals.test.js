import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {ALL_SYMBOLS, decimalsOf} from '../src/assets.js';
import {Decimal} from '../src/money.js';
import {
  approvalText,
  grossWithdrawal,
  netWithdrawal,
  readMemo,
  withdrawalAmountProblem,
  withdrawalFee,
} from '../src/withdrawals.js';

const outcome = (asset, typed, embedded) => {
  const {problem, memo} = readMemo({asset, typed, embedded});
  return problem?.code ?? memo;
};

test('XRP and EOS need a memo, and blanks are not one', () => {
  for (const blank of [undefined, null, '', ' \t\n', '\u200b']) {
    assert.equal(outcome('XRP', blank), 'memo_required');
    assert.equal(outcome('EOS', blank), 'memo_required');
    assert.equal(outcome('BTC', blank), null);
  }
  assert.equal(outcome('BTC', 'rent'), 'invalid_memo');
});

test('a tag is a 32-bit number, and 0 is a real one', () => {
  assert.equal(outcome('XRP', '0'), '0');
  assert.equal(outcome('XRP', ' 0042 '), '42');
  assert.equal(outcome('XRP', '4294967295'), '4294967295');
  for (const tag of ['4294967296', '-1', '1.0', '1e3', '12 34', 'abc']) {
    assert.equal(outcome('XRP', tag), 'invalid_memo');
  }
});

test('a tag inside the address serves as the memo, and rules out another', () => {
  assert.equal(outcome('XRP', '', '0'), '0');
  assert.equal(outcome('XRP', '007', '7'), '7');
  assert.equal(outcome('XRP', '8', '0'), 'invalid_memo');
});

test('an EOS memo is one line of up to 256 bytes', () => {
  assert.equal(outcome('EOS', 'a,"ä"'), 'a,"ä"');
  assert.equal(outcome('EOS', '😀'.repeat(64)), '😀'.repeat(64));
  for (const memo of ['ä'.repeat(129), 'a\nb', 'a\0', 'a\ud800']) {
    assert.equal(outcome('EOS', memo), 'invalid_memo');
  }
});

test('the amount must exceed the fee, and cash has none', () => {
  assert.equal(withdrawalAmountProblem('0.2', 'XRP').code, 'below_minimum');
  assert.equal(withdrawalAmountProblem('0.200001', 'XRP'), undefined);
  assert.equal(netWithdrawal('0.01', 'BTC'), '0.0098');
  assert.equal(netWithdrawal('12.5', 'EUR'), '12.50');
});

test('what is left after the fee must be enough for the network to send', () => {
  for (const [asset, tooLittle, smallest, least] of [
    ['ADA', '1.1', '1', '2'],
    ['BTC', '0.00020001', '0.00000546', '0.00020546'],
    ['BCH', '0.00100545', '0.00000546', '0.00100546'],
    ['LTC', '0.00100546', '0.0000546', '0.0010546'],
    ['DOGE', '4.009', '0.01', '4.01'],
  ]) {
    const {code, message} = withdrawalAmountProblem(tooLittle, asset);
    assert.equal(code, 'below_minimum');
    assert.ok(message.includes(`at least ${least} ${asset}`), message);
    assert.ok(message.includes(`less than ${smallest} ${asset}`), message);
    assert.equal(withdrawalAmountProblem(least, asset), undefined);
  }
});

test('the net amount and the fee add up exactly', () => {
  const property = fc.property(
    fc.constantFrom(...ALL_SYMBOLS),
    fc.bigInt({min: 1n, max: 10n ** 20n}),
    (asset, units) => {
      const net = Decimal(String(units)).shiftedBy(-decimalsOf(asset));
      const amount = grossWithdrawal(net, asset);
      assert.ok(net.eq(netWithdrawal(amount, asset)));
      assert.ok(net.plus(withdrawalFee(asset)).eq(amount));
    },
  );
  fc.assert(property, {seed: 6});
});

test('an approval changes with every detail of the withdrawal', () => {
  const order = {asset: 'EOS', amount: '5', address: 'alice', memo: 'a'};
  const changes = [{asset: 'XRP'}, {amount: '6'}, {address: 'b'}, {memo: 'b'}];
  const texts = [
    approvalText('one', order),
    approvalText('two', order),
    ...changes.map(change => approvalText('one', {...order, ...change})),
  ];
  assert.equal(new Set(texts).size, texts.length);
});
