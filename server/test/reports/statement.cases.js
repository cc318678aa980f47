import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import ExcelJS from 'exceljs';
import {holdPrices, jump, server, trade} from '../portfolio/support.js';
import {bytesOf, nextYear} from './support.js';

async function sheetsOf(account, query = '') {
  const workbook = new ExcelJS.Workbook();
  await workbook.xlsx.load(await bytesOf(account, `/statement.xlsx${query}`));
  return workbook.worksheets.map(sheet =>
    sheet
      .getSheetValues()
      .slice(1)
      .map(row => row.slice(1)),
  );
}

export const describeStatement = () =>
  describe('the statement as a spreadsheet', () => {
    test('has real numbers, and the balances of what did not move in its period', async () => {
      await holdPrices({'BTC-EUR': '50000', 'ETH-EUR': '2000'});
      const ether = '1.000000000000000001';
      const account = await server.createUser({
        balances: {ETH: ether, BTC: '0.5', EUR: '100.00'},
      });
      const year = nextYear();
      await jump(account, {to: `${year}-02-01T12:00:00Z`});
      const {filledAt} = await trade(account, {side: 'sell', amount: '0.001'});

      const [balances, movements] = await sheetsOf(
        account,
        `?from=${year}-01-01T00:00:00%2B01`,
      );
      assert.deepEqual(balances.slice(1, 4), [
        ['BTC', 0.5, 0, -0.001, 0.499, '0.499'],
        ['ETH', 1, 0, 0, 1, ether],
        ['EUR', 100, 49.75, 0, 149.75, '149.75'],
      ]);
      assert.deepEqual(balances.at(-2), [
        'From (UTC)',
        new Date(`${year - 1}-12-31T23:00Z`),
      ]);
      assert.equal(movements.length, 3);
      const [time, ...sale] = movements[1];
      assert.ok(Math.abs(time - Date.parse(filledAt)) <= 1);
      assert.deepEqual(sale.slice(0, 4), ['sell', 'BTC', -0.001, 0.499]);
      assert.deepEqual(movements[2].slice(3, 8), [
        49.75,
        149.75,
        0.25,
        'EUR',
        49.75,
      ]);
    });

    test('keeps an address that looks like a formula as text', async () => {
      const email = '=1+1@example.com';
      const account = await server.api.post('/auth/signup', {
        email,
        password: 'a long and unusual password',
        country: 'DE',
      });
      const [balances, movements] = await sheetsOf(account);
      assert.deepEqual(balances.at(-3), ['Account', email]);
      assert.equal(movements.length, 1);
    });
  });
