import {describeAlert, isMet, restEndOf, returnOf} from '@exchange/core/alerts';
import {splitPair} from '@exchange/core/assets';
import {formatPercent, formatPrice} from '@exchange/core/format';
import {percentChange} from '@exchange/core/tickers';
import {AssetIcon, Icon, ListRow, Row, Text} from '.';
import {Freshness} from './Freshness';
import {useVisibleSelector} from '../hooks/useVisibleSelector';
import {selectIsLive, selectTicker} from '../store/market';
import {size, space} from '../styles';
import {formatDateTime, formatDayTime} from '../utils/dates';

const ACTIVE = {text: 'Active', icon: 'bell-ring-outline', color: 'gain'};
const REPEATING = {text: 'Repeats', icon: 'repeat', color: 'gain'};
const INACTIVE = {text: 'Inactive', icon: 'bell-off-outline', color: 'muted'};

function statusOf({active, repeat}) {
  if (!active) return INACTIVE;
  return repeat ? REPEATING : ACTIVE;
}

function detailOf(alert, last, isLive) {
  const {currency} = splitPair(alert.pair);
  const print = price => formatPrice(price, currency);
  if (!alert.active) {
    if (!alert.triggeredAt) return 'Switched off';
    const time = formatDateTime(alert.triggeredAt);
    return `Reached ${print(alert.triggeredPrice)} on ${time}`;
  }
  if (alert.phase === 'resting')
    return `Fired. Watching again from ${formatDayTime(restEndOf(alert))}`;
  if (alert.phase === 'returning') {
    const {direction, price} = returnOf(alert);
    return `Fired. Watching again after a price ${direction} ${print(price)}`;
  }
  if (!last) return 'Waiting for a price';
  const now = `${isLive ? 'Now' : 'Last'} ${print(last)}`;
  if (!alert.price || isMet(alert, last)) return now;
  return `${now} · ${formatPercent(percentChange(last, alert.price))} to go`;
}

export function AlertRow({alert, onPress}) {
  const last = useVisibleSelector(state =>
    alert.active ? selectTicker(state, alert.pair)?.last : undefined,
  );
  const isLive = useVisibleSelector(state => selectIsLive(state, alert.pair));
  const {text, icon, color} = statusOf(alert);
  return (
    <ListRow
      left={<AssetIcon asset={splitPair(alert.pair).asset} />}
      title={describeAlert(alert)}
      detail={
        <>
          <Text variant="small" color="muted">
            {detailOf(alert, last, isLive)}
          </Text>
          {alert.active && <Freshness pairs={[alert.pair]} />}
        </>
      }
      right={
        <Row gap={space.xs}>
          <Icon name={icon} size={size.smallIcon} color={color} />
          <Text variant="small" weight="semibold" color={color}>
            {text}
          </Text>
        </Row>
      }
      onPress={() => onPress(alert)}
    />
  );
}
