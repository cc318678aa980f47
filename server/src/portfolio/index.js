import {amountHeld} from '@exchange/core/portfolio';
import {conflict} from '../platform/errors.js';
import {idempotent} from '../platform/idempotency.js';
import {createCurrent} from './current.js';
import {createFigures} from './figures.js';
import {createMoments} from './moments.js';
import {createMovements} from './movements.js';
import {createPerformance} from './performance.js';
import {giveUpRemainders} from './remainders.js';
import {
  GIVE_UP_REMAINDERS,
  MOVEMENTS,
  PERFORMANCE,
  PORTFOLIO,
  VALUE_HISTORY,
} from './schemas.js';

/** What a user holds, what it was worth, and how it came to be. */
export function setUpPortfolio(
  app,
  {db, clock, accounts, ledger, market, notifications, funding, live},
) {
  const {movementsOf, readPage} = createMovements({
    ledger,
    market,
    funding,
  });
  const {figuresOf, totalsAt} = createFigures({db, funding, movementsOf});
  const {readBalances, readPortfolio} = createCurrent({
    db,
    ledger,
    market,
    figuresOf,
  });
  const momentsOf = createMoments({db, clock, ledger, market, totalsAt});
  const {readGain, readHistory} = createPerformance({
    clock,
    figuresOf,
    momentsOf,
  });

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
    readHistory(user, query.range),
  );

  app.get('/portfolio/performance', {schema: PERFORMANCE}, ({user, query}) =>
    readGain(user, query.range),
  );

  app.get(
    '/portfolio/movements/:asset',
    {schema: MOVEMENTS},
    ({user, params, query}) =>
      readPage(db, user, {...query, asset: params.asset}),
  );

  app.post(
    '/remainders',
    {schema: GIVE_UP_REMAINDERS},
    idempotent(giveUpRemainders({db, ledger, market, notifications})),
  );

  return {movementsOf};
}
