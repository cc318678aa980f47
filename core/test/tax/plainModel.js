// The rules, coin by coin and with no care for speed or cents. Amounts are whole.
import {DateTime} from 'luxon';

const total = numbers => numbers.reduce((a, b) => a + b, 0);
const each = (count, make) => Array.from({length: count}, make);
const dayIn = (zone, time) =>
  Date.parse(DateTime.fromISO(time, {zone}).toISODate()) / 86_400_000;

/** Each coin that comes in or goes out, with its own cost or net proceeds as `price`. */
const coinsOf = (movements, zone) =>
  movements.flatMap((movement, index) => {
    const {kind, time, amount, value, cost, acquiredAt} = movement;
    const price =
      Number((kind === 'deposit' ? cost : value)?.EUR ?? 0) / amount;
    const day = dayIn(zone, time);
    return each(Number(amount), () => ({
      kind,
      index,
      day,
      price,
      boughtOn: acquiredAt ? dayIn(zone, acquiredAt) : day,
    }));
  });

const isIncoming = ({kind}) => kind === 'buy' || kind === 'deposit';

function matchOldestFirst(coins) {
  const held = [];
  for (const coin of coins) {
    if (isIncoming(coin)) held.push(coin);
    else coin.cost = held.sort((a, b) => a.boughtOn - b.boughtOn).shift().price;
  }
}

function matchWithPool(coins) {
  let [count, average] = [0, 0];
  for (const coin of coins) {
    if (isIncoming(coin))
      average = (average * count + coin.price) / (count + 1);
    else coin.cost = average;
    count += isIncoming(coin) ? 1 : -1;
  }
}

function matchAsHmrc(coins) {
  const purchases = coins.filter(({kind}) => kind === 'buy');
  const sales = coins.filter(({kind}) => kind === 'sell');
  const pricesOn = day =>
    purchases.filter(coin => coin.day === day).map(({price}) => price);
  const dayPrices = purchases.map(
    ({day}) => total(pricesOn(day)) / pricesOn(day).length,
  );
  purchases.forEach((coin, at) => (coin.price = dayPrices[at]));
  for (const reach of [0, 30]) {
    for (const sale of sales.filter(({isMatched}) => !isMatched)) {
      const purchase = purchases.find(
        ({day, isMatched}) =>
          !isMatched && day >= sale.day && day <= sale.day + reach,
      );
      if (!purchase) continue;
      Object.assign(sale, {cost: purchase.price, isMatched: true});
      purchase.isMatched = true;
    }
  }
  matchWithPool(coins.filter(({isMatched}) => !isMatched));
}

/** The gain of each disposal of one asset, in order. */
export function plainGains(method, movements, timeZone) {
  const coins = coinsOf(
    movements,
    method === 'uk' ? 'Europe/London' : timeZone,
  );
  ({uk: matchAsHmrc, average: matchWithPool, fifo: matchOldestFirst})[method](
    coins,
  );
  const gains = new Map();
  for (const {kind, day, index, price, cost} of coins) {
    const key = method === 'uk' ? day : index;
    if (kind === 'sell') gains.set(key, (gains.get(key) ?? 0) + price - cost);
  }
  return [...gains.values()];
}
