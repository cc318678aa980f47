import {splitPair} from '@exchange/core/assets';
import {fundsSetAside} from '@exchange/core/targets';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useAlerts} from '../../hooks/useAlerts';
import {usePrint} from '../../hooks/usePrint';
import {useTradesQuery} from '../../store/charts';
import {selectBalance} from '../../store/portfolio';
import {selectIsSignedIn} from '../../store/session';
import {useOpenOrders} from '../../store/upcoming';
import {targetsOf} from '../../utils/targets';

const NONE = [];

function orderLevels(order, print) {
  const {amount, asset} = fundsSetAside(order);
  const label = `Open order: ${order.side} ${print.amount(amount, asset)}`;
  return targetsOf(order).map(({name, price}) => ({
    id: `${order.id} ${name}`,
    kind: 'order',
    price,
    label,
  }));
}

const alertLevel = ({id, price}) => ({
  id,
  kind: 'alert',
  price,
  label: 'Your alert',
});

/**
 * The user on a pair's chart: their `trades` of the asset, and as `levels` their
 * average cost and the open orders and alerts that wait for this pair's price.
 */
export function useUserLayers(pair) {
  const {asset, currency} = splitPair(pair);
  const options = {skip: !useSelector(selectIsSignedIn)};
  const print = usePrint();
  const {currentData: trades = NONE} = useTradesQuery(asset, options);
  const orders = useOpenOrders(asset, options);
  const {alerts = NONE} = useAlerts(options);
  const cost = useSelector(
    state => selectBalance(state, asset)?.costs?.[currency].averageCost,
  );

  const levels = useMemo(() => {
    const isHere = each => each.pair === pair;
    return [
      ...(cost
        ? [{id: 'cost', kind: 'cost', price: cost, label: 'Average cost'}]
        : []),
      ...orders.filter(isHere).flatMap(order => orderLevels(order, print)),
      ...alerts
        .filter(alert => isHere(alert) && alert.active && alert.price)
        .map(alertLevel),
    ];
  }, [pair, cost, orders, alerts, print]);
  return {trades, levels};
}
