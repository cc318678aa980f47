import {LRUCache} from 'lru-cache';
import {Counter, Gauge, Histogram, Registry} from 'prom-client';
import {audit} from '../ledger/audit.js';

// The audit reads the whole ledger, which is too much for every scrape.
const AUDIT_KEPT_MS = 5 * 60_000;

const WAITING = {
  exchange_payments_pending: [
    'Checkouts awaiting payment',
    `payments where status = 'open'`,
  ],
  exchange_withdrawals_pending: [
    'Withdrawals not yet sent or rejected',
    `withdrawals where status = 'processing'`,
  ],
  exchange_suspense_items: [
    'Sums that await a decision by staff',
    'suspense_items where resolved_at is null',
  ],
};

function measureTraffic(app, registers) {
  const requests = new Histogram({
    name: 'exchange_request_seconds',
    help: 'Time this server took to answer',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  app.addHook('onResponse', ({method, routeOptions}, reply, done) => {
    const route = routeOptions.url ?? 'unknown';
    requests.observe(
      {method, route, status: reply.statusCode},
      reply.elapsedTime / 1000,
    );
    done();
  });

  const orders = new Counter({
    name: 'exchange_orders_total',
    help: 'Orders placed on this server, by their first status',
    labelNames: ['status'],
    registers,
  });
  app.addHook('preSerialization', (request, reply, body, done) => {
    if (request.routeOptions.url === '/orders' && reply.statusCode === 201)
      orders.inc({status: body.status});
    done();
  });
}

function measureExchange(parts, registers) {
  const {db, clock} = parts;
  const gauge = (name, help, read) =>
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });

  for (const [name, [help, rows]] of Object.entries(WAITING))
    gauge(
      name,
      help,
      async () => (await db.one(`select count(*) from ${rows}`)).count,
    );

  const audits = new LRUCache({
    max: 1,
    ttl: AUDIT_KEPT_MS,
    fetchMethod: () => audit(db),
  });
  gauge('exchange_audit_ok', 'Whether the books balance', async () =>
    Number((await audits.fetch('latest')).ok),
  );

  new Gauge({
    name: 'exchange_price_age_seconds',
    help: 'Time since the last tick',
    labelNames: ['pair'],
    registers,
    collect() {
      for (const {pair, ts} of parts.market.tickers())
        this.set({pair}, (clock.now() - Date.parse(ts)) / 1000);
    },
  });
}

/** Serves Prometheus metrics to holders of the operations token. */
export function setUpMetrics(app, parts) {
  const registry = new Registry();
  measureTraffic(app, [registry]);
  measureExchange(parts, [registry]);
  app.get(
    '/ops/metrics',
    {
      config: {access: 'ops'},
      schema: {summary: 'Metrics in the Prometheus text format'},
    },
    async (request, reply) => {
      const text = await registry.metrics();
      return reply.type(registry.contentType).send(text);
    },
  );
}
