import {PAIRS} from '@exchange/core/assets';
import {MINUTE_MS} from '@exchange/core/durations';
import {LRUCache} from 'lru-cache';
import {Counter, Gauge, Histogram, Registry} from 'prom-client';
import {file} from '../platform/schemas.js';
import {forMetrics} from '../platform/staffRoute.js';

// The audit reads the whole ledger, which is too much for every scrape.
const AUDIT_KEPT_MS = 5 * MINUTE_MS;

const WAITING = {
  exchange_payments_pending: [
    'Checkouts awaiting payment',
    async ({payments}) => (await payments.waiting()).payments,
  ],
  exchange_withdrawals_pending: [
    'Withdrawals not yet sent or rejected',
    ({custody}) => custody.waiting(),
  ],
  exchange_suspense_items: [
    'Sums that await a decision by staff',
    async ({payments}) => (await payments.waiting()).suspense,
  ],
  exchange_verifications_pending: [
    'Identity checks not yet decided',
    ({identity}) => identity.countPending(),
  ],
  exchange_mail_pending: [
    'Letters not yet sent',
    async ({queue}) =>
      (await queue.counts()).find(({kind}) => kind === 'send mail')?.waiting ??
      0,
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
    if (reply.statusCode === 201 && request.routeOptions.url === '/orders')
      orders.inc({status: body.status});
    done();
  });
}

function measureExchange(features, registers) {
  const {db, clock, queue, ledger, market, custody, trading} = features;
  const gauge = (name, help, fill, labelNames = []) =>
    new Gauge({
      name,
      help,
      labelNames,
      registers,
      collect() {
        return fill(this);
      },
    });
  // What has never arrived must set off the same alarm as what has stopped.
  const secondsSince = time =>
    time ? (clock.now() - Date.parse(time)) / 1000 : Infinity;

  for (const [name, [help, countIn]] of Object.entries(WAITING))
    gauge(name, help, async metric => metric.set(await countIn(features)));

  gauge(
    'exchange_tasks_failing',
    'Background work whose last attempt failed',
    async metric => {
      metric.reset();
      for (const {kind, failing} of await queue.counts())
        metric.set({kind}, failing);
    },
    ['kind'],
  );

  const audits = new LRUCache({
    max: 1,
    ttl: AUDIT_KEPT_MS,
    fetchMethod: () => db.background.unhurried(ledger.audit),
  });
  gauge('exchange_audit_ok', 'Whether the books balance', async metric =>
    metric.set(Number((await audits.fetch('latest')).ok)),
  );

  gauge(
    'exchange_price_age_seconds',
    'Time since the last tick',
    metric => {
      for (const pair of PAIRS)
        metric.set({pair}, secondsSince(market.ticker(pair)?.ts));
    },
    ['pair'],
  );
  for (const [doubt, help] of [
    ['suspect', 'Whether the newest tick is outside the band'],
    ['disagrees', 'Whether the asset’s two pairs imply an odd rate'],
  ])
    gauge(
      `exchange_price_${doubt}`,
      help,
      metric => {
        for (const pair of PAIRS)
          metric.set({pair}, Number(market.doubtOf(pair) === doubt));
      },
      ['pair'],
    );
  gauge('exchange_rate_age_seconds', 'Time since the ECB rate’s date', metric =>
    metric.set(secondsSince(market.rate()?.date)),
  );
  const ofPositions = field => async metric => {
    for (const line of await trading.position.report())
      metric.set({asset: line.asset}, Number(line[field]));
  };
  gauge(
    'exchange_position_eur',
    'What the house is long (+) or short (-) of',
    ofPositions('valueEur'),
    ['asset'],
  );
  gauge(
    'exchange_position_limit_eur',
    'The position past which orders are refused',
    ofPositions('maxPosition'),
    ['asset'],
  );
  gauge(
    'exchange_addresses_free',
    'Deposit addresses left for new customers',
    async metric => {
      for (const {asset, available} of await custody.pool.counts())
        metric.set({asset}, available);
    },
    ['asset'],
  );
}

/** Serves Prometheus metrics. */
export function setUpMetrics(app, features) {
  const registry = new Registry();
  measureTraffic(app, [registry]);
  measureExchange(features, [registry]);
  app.get(
    '/ops/metrics',
    forMetrics('Metrics in the Prometheus text format', {
      response: file('text/plain'),
    }),
    async (request, reply) => {
      const text = await registry.metrics();
      return reply.type(registry.contentType).send(text);
    },
  );
}
