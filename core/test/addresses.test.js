import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import {crc32} from 'node:zlib';
import {sha256} from '@noble/hashes/sha2.js';
import {base58, bech32, bech32m, createBase58check} from '@scure/base';
import fc from 'fast-check';
import {parseAddress} from '../src/addresses.js';
import {encodeRipple} from '../src/addresses/encodings.js';
import {CRYPTO_SYMBOLS} from '../src/assets.js';

const {TEST_DATA_DIR} = process.env;
const SEEDED = {seed: 6, numRuns: 300};
const SEGWIT = 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4';
const CASH = 'qpm2qsznhks23z7629mms6s4cwef74vcwvy22gdx6a';
const ETHER = '0xfB6916095ca1df60bB79Ce92cE3Ea74c37c5d359';
const XD_CONTRACT = '0x24DCc881E7Dd730546834452F21872D5cb4b5293';

const bytes = (length, fill = 7) => new Uint8Array(length).fill(fill);
const legacy = (version, hash = bytes(20)) =>
  createBase58check(sha256).encode(Uint8Array.of(version, ...hash));
const witness = (prefix, version, program) =>
  (version ? bech32m : bech32).encode(prefix, [
    version,
    ...bech32.toWords(program),
  ]);
const shelley = (header, rest) =>
  bech32.encode('addr', bech32.toWords(Uint8Array.of(header, ...rest)), 120);
const classic = hash => encodeRipple(Uint8Array.of(0, ...hash));
const xAddress = (...tail) =>
  encodeRipple(Uint8Array.of(5, 0x44, ...bytes(20), ...tail));

function byron(attributes, root = bytes(28)) {
  const payload = Uint8Array.of(0x83, 0x58, 28, ...root, ...attributes, 0);
  const crc = Buffer.alloc(4);
  crc.writeUInt32BE(crc32(payload));
  const head = [0x82, 0xd8, 24, 0x58, payload.length];
  return base58.encode(Uint8Array.of(...head, ...payload, 0x1a, ...crc));
}

const addressIn = (text, asset) => parseAddress(text, asset).address;
const assertRefused = (text, asset, reason = /./) =>
  assert.match(parseAddress(text, asset).error ?? '', reason, text);

test(
  'every public address vector is judged rightly',
  {skip: !TEST_DATA_DIR && 'TEST_DATA_DIR is not set'},
  () => {
    const vectors = readFileSync(join(TEST_DATA_DIR, 'addresses.jsonl'), 'utf8')
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
    const misjudged = vectors.filter(
      ({asset, address, valid}) => Boolean(addressIn(address, asset)) !== valid,
    );
    assert.ok(vectors.length > 0);
    assert.deepEqual(misjudged, []);
  },
);

describe('an address as people paste it', () => {
  test('blanks around it are trimmed, and one inside it is refused', () => {
    assert.equal(addressIn(` ${SEGWIT}\n`, 'BTC'), SEGWIT);
    assert.equal(addressIn(`\u200e${SEGWIT}\u00a0`, 'BTC'), SEGWIT);
    assertRefused(SEGWIT.replace('508', '5 08'), 'BTC', /no spaces/);
    assertRefused(' ', 'BTC', /Enter an address/);
  });

  test('upper case is lowered, but mixed case or a wrong character is refused', () => {
    const link = `BITCOIN:${SEGWIT.toUpperCase()}?amount=0.01`;
    assert.deepEqual(parseAddress(link, 'BTC'), {
      address: SEGWIT,
      account: SEGWIT,
      amount: '0.01',
    });
    assertRefused(link.replace('QW5', 'Qw5'), 'BTC');
    assertRefused(link.replace('QW5', 'QW6'), 'BTC');
    assertRefused(link.replace('KV8', '\u212aV8'), 'BTC');
  });

  test('Bitcoin Cash is one address with or without its prefix', () => {
    const prefixed = `bitcoincash:${CASH}`;
    for (const text of [CASH, prefixed, `${prefixed}?amount=1`]) {
      assert.equal(addressIn(text, 'BCH'), prefixed);
    }
    assert.equal(addressIn(prefixed.toUpperCase(), 'BCH'), prefixed);
    assertRefused(`ecash:${CASH}`, 'BCH');
  });

  test('an Ethereum address gains its checksum, and a wrong one is refused', () => {
    assert.equal(addressIn(ETHER.toLowerCase(), 'ETH'), ETHER);
    assertRefused(ETHER.replace('fB', 'Fb'), 'ETH');
    assertRefused(ETHER.slice(2), 'ETH');
  });
});

describe('what would lose the coins', () => {
  test('a form that another chain shares is refused, naming the right one', () => {
    assertRefused(legacy(0), 'BCH', /CashAddr/);
    assertRefused(`bitcoincash:${legacy(5)}`, 'BCH', /CashAddr/);
    assertRefused(legacy(5), 'LTC', /starts with M/);
  });

  test('retired, private and non-paying forms are explained', () => {
    assertRefused('iota1qrhacyfwlcnzkvzteumekfkrrwks98mpdm', 'IOTA', /0x/);
    assertRefused('ltcmweb1qq0yq03ewm830ugmkkvrvjmyy', 'LTC', /MWEB/);
    assertRefused('stake1uyehkck0lajq8gr28t9uxnuvgcq', 'ADA', /addr1/);
    assertRefused(`EOS${'6'.repeat(50)}`, 'EOS', /public key/);
    for (const name of ['Alice', 'alice.', 'alice0', 'abcdefghijklm']) {
      assertRefused(name, 'EOS', /small letters/);
    }
  });

  test('burn addresses, token contracts and future witness versions are refused', () => {
    assertRefused(`0x${'0'.repeat(40)}`, 'ETH', /Nobody owns/);
    assertRefused(legacy(0x41, bytes(20, 0)), 'TRX', /Nobody owns/);
    assertRefused(XD_CONTRACT, 'XD', /contract/);
    assertRefused(witness('bc', 2, bytes(32)), 'BTC');
    assertRefused(witness('bc', 1, bytes(20)), 'BTC');
  });

  test('Cardano’s network is read from the bytes, not from the prefix', () => {
    assert.ok(addressIn(shelley(0x61, bytes(28)), 'ADA'));
    assertRefused(shelley(0x60, bytes(28)), 'ADA');
    assert.ok(addressIn(byron([0xa0]), 'ADA'));
    assertRefused(byron([0xa1, 2, 0x41, 1]), 'ADA');
  });

  test('an X-address names its classic account and may carry a tag, even 0', () => {
    const tagged = parseAddress(xAddress(1, 1, 1, 0, 0, 0, 0, 0, 0), 'XRP');
    assert.equal(tagged.account, classic(bytes(20)));
    assert.equal(tagged.memo, '257');
    assert.equal(parseAddress(xAddress(1, ...bytes(8, 0)), 'XRP').memo, '0');
    assert.equal(parseAddress(xAddress(...bytes(9, 0)), 'XRP').memo, undefined);
    assertRefused(xAddress(1, 0, 0, 0, 0, 1, 0, 0, 0), 'XRP');
    assertRefused(xAddress(0, 1, ...bytes(7, 0)), 'XRP');
  });
});

describe('a payment link', () => {
  const ripple = classic(bytes(20));

  for (const [asset, link, expected] of [
    ['BTC', `bitcoin://${SEGWIT}?label=A b&AMOUNT=.50`, {amount: '0.5'}],
    ['BTC', `bitcoin:?bc=${SEGWIT}`, {address: SEGWIT}],
    ['XRP', `ripple:${ripple}?dt=0&amount=25`, {memo: '0', amount: '25'}],
    ['XRP', `${ripple}?dt=123`, {address: ripple, memo: '123'}],
    ['XRP', `${ripple}:123`, {address: ripple, memo: '123'}],
    ['XRP', `ripple:${ripple}?tag=123`, {address: ripple, memo: '123'}],
    ['XRP', `xrp:${ripple}:0?dt=0`, {address: ripple, memo: '0'}],
    ['EOS', 'eos:alice?memo=a=1', {address: 'alice', memo: 'a=1'}],
    ['BTC', `${SEGWIT}?amount=2`, {address: SEGWIT, amount: '2'}],
    ['BCH', `${CASH}?amount=2`, {address: `bitcoincash:${CASH}`}],
    ['ETH', `ethereum:${ETHER}@0x1`, {address: ETHER}],
    ['ETH', `eth:${ETHER}`, {address: ETHER}],
    ['ETH', `ethereum:pay-${ETHER}@1?value=2.014e18`, {amount: '2.014'}],
    ['GRN', `ethereum:${ETHER}`, {address: ETHER}],
    ['ADA', `web+cardano:${byron([0xa0])}?amount=3`, {amount: '3'}],
    [
      'XD',
      `ethereum:${XD_CONTRACT}/transfer?address=${ETHER}&uint256=1e21`,
      {address: ETHER, amount: '1000'},
    ],
  ]) {
    test(`is read: ${link}`, () => {
      const reading = parseAddress(link, asset);
      assert.ok(reading.address);
      assert.deepEqual(reading, {...reading, ...expected});
    });
  }

  for (const [asset, link, reason] of [
    ['BTC', `litecoin:${legacy(48)}`, /for Litecoin, not BTC/],
    ['BTC', `bitcoin:${SEGWIT}?req-pop=x`, /cannot read/],
    ['BTC', `bitcoin:${SEGWIT}?amount=1&amount=2`, /cannot read/],
    ['BTC', `bitcoin:${SEGWIT}?amount=1,5`, /cannot read/],
    ['BTC', `bitcoin:${SEGWIT}?amount=0.000000001`, /cannot read/],
    ['XRP', `ripple:${ripple}?dt=4294967296`, /tag/],
    ['XRP', `ripple:${xAddress(1, ...bytes(8, 0))}?dt=1`, /two different/],
    ['XRP', `${ripple}:1?tag=2`, /two different/],
    ['XRP', `${ripple}:1:2`, /tag is a whole number/],
    ['EOS', 'alice?memo=a+b', /cannot read/],
    ['ETH', `ethereum:${ETHER}@0x89`, /another network/],
    ['ETH', `ethereum:${ETHER}?chainId=137`, /another network/],
    ['ETH', `arb1:${ETHER}`, /another network/],
    ['ETH', `ethereum:${ETHER}@137`, /another network/],
    ['ETH', `ethereum:${XD_CONTRACT}/transfer?address=${ETHER}`, /asset/],
    ['XD', `ethereum:${ETHER}/transfer?address=${ETHER}`, /asset/],
    ['XD', `ethereum:${ETHER}?value=1e18`, /asset/],
  ]) {
    test(`is refused for ${asset}: ${link}`, () =>
      assertRefused(link, asset, reason));
  }
});

describe('fuzzing', () => {
  const hash = length =>
    fc.uint8Array({minLength: length, maxLength: length, min: 1});
  const made = (asset, length, encode) =>
    hash(length).map(value => ({asset, address: encode(value)}));
  const validAddress = fc.oneof(
    ...Object.entries({BTC: 0, TRX: 0x41, DOGE: 30, ECA: 33, LTC: 50}).map(
      ([asset, version]) => made(asset, 20, value => legacy(version, value)),
    ),
    made('BTC', 20, value => witness('bc', 0, value)),
    made('LTC', 32, value => witness('ltc', 1, value)),
    made('XRP', 20, classic),
    made('ADA', 56, value => shelley(0x01, value)),
    made('ADA', 28, value => byron([0xa0], value)),
    fc.constant({asset: 'BCH', address: `bitcoincash:${CASH}`}),
  );

  test('an address passes for its own asset and for no other', () => {
    const property = fc.property(validAddress, ({asset, address}) => {
      const passing = CRYPTO_SYMBOLS.filter(other => addressIn(address, other));
      assert.deepEqual(passing, [asset]);
    });
    fc.assert(property, SEEDED);
  });

  test('one changed or lost character never passes', () => {
    const typo = fc.constantFrom('', ...'qpzry9x8AZ1');
    const property = fc.property(
      validAddress,
      fc.nat(),
      typo,
      ({asset, address}, place, replacement) => {
        const mistyped = [...address].with(place % address.length, replacement);
        fc.pre(mistyped.join('') !== address);
        assertRefused(mistyped.join(''), asset);
      },
    );
    fc.assert(property, SEEDED);
  });

  test('any text gets a message, or an address that reads as itself', () => {
    const piece = fc.oneof(
      fc.string({unit: 'binary', maxLength: 8}),
      fc.uint8Array({maxLength: 60}).map(base58.encode),
      fc.constantFrom(SEGWIT, ETHER, CASH, 'bitcoin:', 'ethereum:', 'ripple:'),
      fc.constantFrom('?amount=', '?value=', '?dt=', '/transfer', '@', '9e99'),
    );
    const property = fc.property(
      fc.array(piece, {maxLength: 4}),
      fc.constantFrom(...CRYPTO_SYMBOLS),
      (pieces, asset) => {
        const {error, address} = parseAddress(pieces.join(''), asset);
        assert.ok(error || addressIn(address, asset) === address);
      },
    );
    fc.assert(property, {...SEEDED, numRuns: 5000});
  });
});
