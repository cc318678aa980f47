import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {server, trader} from '../../accounts/support.js';
import {BUY, DEPOSIT, FUNDS} from './belongings.js';

export const describeMetrics = () =>
  describe('the metrics', () => {
    test('report orders, waiting payments, the age of prices and the audit, and name nobody', async () => {
      const {api, user} = await trader(FUNDS);
      const {token: quoteToken} = await api.post('/quotes', BUY);
      await api.post('/orders', {quoteToken});
      await api.post('/orders', {quoteToken});
      await api.post('/deposits', DEPOSIT);
      const metrics = await server.ops.get('/ops/metrics');
      assert.match(metrics, /^exchange_orders_total{status="filled"} 1$/m);
      assert.match(metrics, /^exchange_payments_pending [1-9]/m);
      assert.match(metrics, /^exchange_price_age_seconds{pair="BTC-EUR"} /m);
      assert.match(metrics, /^exchange_audit_ok 1$/m);
      assert.doesNotMatch(metrics, new RegExp(user.id));
    });
  });
