import {MOVE_WINDOWS, RETURN_PCT, isMet} from '@exchange/core/alerts';
import {assetOf, splitPair} from '@exchange/core/assets';
import {formatNumber, formatPrice} from '@exchange/core/format';
import {Icon, Row} from '..';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {selectIsLive, selectTicker} from '../../store/market';
import {makeStyles, radius, space} from '../../styles';
import {Emphasis} from '../Emphasis';

const VERBS = {above: 'rises', below: 'falls', either: 'rises or falls'};
const AT_MOST = {'1h': 'once an hour', '24h': 'once a day'};

function promiseOf({pair, direction, price, movePct, within, repeat}) {
  const {asset, currency} = splitPair(pair);
  const start = `We tell you ${repeat ? 'every time' : 'when'} ${assetOf(asset).name} ${VERBS[direction]}`;
  if (price) {
    const again = `, at most once an hour and after it has been ${RETURN_PCT}% back`;
    return `${start} to *${formatPrice(price, currency, {exact: true})}*${repeat ? again : ''}.`;
  }
  const again = `, at most ${AT_MOST[within]}`;
  return `${start} *${formatNumber(movePct)}%* within *${MOVE_WINDOWS[within].name}*${repeat ? again : ''}.`;
}

/** The alert in one sentence, once it can be read. */
export function Summary({terms}) {
  const styles = useStyles();
  const {pair, direction, price, movePct} = terms;
  const isMetNow = useVisibleSelector(
    state =>
      price &&
      selectIsLive(state, pair) &&
      isMet(terms, selectTicker(state, pair).last),
  );
  if (!price && !movePct) return null;
  const warning = isMetNow
    ? ` It is already ${direction} that, so the alert will fire straight away.`
    : '';
  return (
    <Row
      align="flex-start"
      style={[styles.summary, isMetNow && styles.warning]}>
      <Icon
        name="bell-outline"
        size={20}
        color={isMetNow ? 'warning' : 'link'}
      />
      <Emphasis
        text={promiseOf(terms) + warning}
        variant="label"
        weight="regular"
        style={styles.words}
      />
    </Row>
  );
}

const useStyles = makeStyles(({colors}) => ({
  summary: {
    padding: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.tint,
  },
  warning: {backgroundColor: colors.warningTint},
  words: {flexShrink: 1},
}));
