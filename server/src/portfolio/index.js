import {Readable} from 'node:stream';
import {amountHeld} from '@exchange/core/portfolio';
import {conflict} from '../platform/errors.js';
import {idempotent} from '../platform/idempotency.js';
import {limitWork} from '../platform/workLimit.js';
import {createCosts} from './costs.js';
import {createCurrent} from './current.js';
import {createMovements} from './movements.js';
import {giveUpRemainders} from './remainders.js';
import {
  GIVE_UP_REMAINDERS,
  PORTFOLIO,
  STATEMENT,
  VALUE_HISTORY,
} from './schemas.js';
import {statementCsv} from './statement.js';
import {createValueHistory} from './valueHistory.js';

/** What a user holds, what it was worth, and how it came to be. */
export function setUpPortfolio(
  app,
  {db, clock, accounts, ledger, market, notifications, funding, live},
) {
  const {movementsOf, coinMovementsOf} = createMovements({ledger, funding});
  const costsOf = createCosts({db, funding, movementsOf});
  const {readBalances, readPortfolio} = createCurrent({
    db,
    ledger,
    market,
    costsOf,
  });
  const readValueHistory = createValueHistory({
    db,
    clock,
    ledger,
    market,
    readPortfolio,
  });

  const downloads = limitWork({atOnce: 2, waiting: 50, perUser: 2});

  live.completeFrames('balances', async (userId, {type, assets}) => {
    const balances = await readBalances(userId);
    return {
      type,
      balances: balances.filter(({asset}) => assets.includes(asset)),
    };
  });

  accounts.onDeletion(async (tx, userId) => {
    const balances = await ledger.balancesOf(tx, userId);
    if (balances.every(balance => amountHeld(balance).isZero())) return;
    throw conflict(
      'balance_not_zero',
      'Withdraw your funds first. An account can be deleted only when it is empty.',
    );
  });

  app.get('/portfolio', {schema: PORTFOLIO}, ({user}) => readPortfolio(user));

  app.get('/portfolio/history', {schema: VALUE_HISTORY}, ({user, query}) =>
    readValueHistory(user, query.range),
  );

  app.get(
    '/statement.csv',
    {schema: STATEMENT, preHandler: downloads.untilSent},
    ({user, query: {from, to}}, reply) => {
      const readers = {db: db.background, ledger, market};
      const csv = statementCsv(readers, user.id, {from, to});
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="statement.csv"')
        .send(Readable.from(csv, {objectMode: false}));
    },
  );

  app.post(
    '/remainders',
    {schema: GIVE_UP_REMAINDERS},
    idempotent(giveUpRemainders({db, ledger, notifications})),
  );

  return {coinMovementsOf};
}
