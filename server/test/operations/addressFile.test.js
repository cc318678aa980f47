import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {readAddressFile} from '../../src/operations/cli/input/addressFile.js';

const A = 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4';
const B = '3J98t1WpEZ73CNmQviecrnyiWrnqRhWNLy';
const RIPPLE = 'rHb9CJAWyB4rj91VRWn96DkukG4bwdtyTh';

describe('an address file', () => {
  for (const [name, text, column] of [
    ['with labels and a comment', `# cold\n${A},Savings 1\n2\t${B}\n`],
    ['with two on a line', `${A}, ${B}`],
    ['with a space between two', `${A} ${B}`],
    [
      'with a wallet’s headings',
      `Type,Payment Address,Address type\nR,${A},x\nR,${B},x`,
    ],
    [
      'under a title',
      `Our addresses\nLabel;Address\nCold, 1;${A}\nCold, 2;"${B}"`,
    ],
    ['as a JSON list', JSON.stringify([A, B], null, 2)],
    ['as a wrapped list', JSON.stringify({addresses: [A, B]})],
    [
      'as JSON objects',
      JSON.stringify([A, B].map(receiveAddress => ({n: 1, receiveAddress}))),
    ],
    [
      'from a named column',
      `Change address,Adresse\n${B},${A}\n${A},${B}`,
      'adresse',
    ],
    ['from a numbered column', `Eins,Zwei\n${B},${A}\n${A},${B}`, '2'],
  ]) {
    test(`is read ${name}`, () =>
      assert.deepEqual(readAddressFile(text, 'BTC', {column}), [A, B]));
  }

  for (const [name, text, reason, asset = 'BTC'] of [
    ['a mistyped second address', `${A},${B.slice(0, -1)}`, /Line 1: "3J98/],
    [
      'an address outside its column',
      `address\n${A},${B}`,
      /outside.*--column/s,
    ],
    [
      'two address columns',
      `Payment Address,Change Address\n${A},${B}`,
      /--column/,
    ],
    ['a line with no address', `${A}\nto do later`, /Line 2/],
    ['a bad item', JSON.stringify([A, null]), /Item 2/],
    ['broken JSON', `["${A}",`, /not valid JSON/],
    ['a tag', `${RIPPLE}?dt=1`, /tag of their own/, 'XRP'],
    [
      'two names, or a name and a label',
      'myaddress,cold',
      /not one address/,
      'EOS',
    ],
  ]) {
    test(`is refused for ${name}`, () =>
      assert.throws(() => readAddressFile(text, asset), reason));
  }
});
