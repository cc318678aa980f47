import {formatPercent} from '@exchange/core/format';
import {QUOTE_LIFETIME_MS} from '@exchange/core/limits';
import {Decimal} from '@exchange/core/money';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {ListRow, Notice, Text} from '../../../components';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {makeStyles, radius, space, useTheme} from '../../../styles';
import {formatUnitPrice} from '../../../utils/amounts';

const RING = 40;
const STROKE = 4;
const RING_RADIUS = (RING - STROKE) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

function Ring({seconds, color}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const circle = {
    cx: RING / 2,
    cy: RING / 2,
    r: RING_RADIUS,
    fill: 'none',
    stroke: colors[color],
    strokeWidth: STROKE,
  };
  const arc = (CIRCUMFERENCE * seconds * 1000) / QUOTE_LIFETIME_MS;
  return (
    <View aria-hidden style={styles.ring}>
      <View style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={RING} height={RING}>
          <Circle {...circle} opacity={0.2} />
          <Circle
            {...circle}
            strokeLinecap="round"
            strokeDasharray={[arc, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Text weight="bold" color={color} allowFontScaling={false}>
        {seconds}
      </Text>
    </View>
  );
}

function describeMove({previousPrice: from, price: to}, currency) {
  const percent = Decimal(to).minus(from).div(from).times(100);
  if (percent.isZero()) return 'The price has not changed.';
  return `The price ${percent.isNegative() ? 'fell' : 'rose'} from ${formatUnitPrice(from, currency)} to ${formatUnitPrice(to, currency)} (${formatPercent(percent)}).`;
}

/** How a new quote differs from the one that ran out. It is read out; the seconds are not. */
function PriceMove({quote, currency}) {
  const move = describeMove(quote, currency);
  useAnnouncement(`New quote. ${move}`);
  return (
    <Text role="alert" variant="small" weight="semibold" color="warning">
      {move}
    </Text>
  );
}

export function Countdown({quote, currency, seconds, isRenewing}) {
  const styles = useStyles();
  if (seconds === 0 && !isRenewing) {
    return (
      <Notice
        tone="warning"
        icon="timer-sand-complete"
        title="This quote has expired"
        style={styles.expired}>
        Nothing is placed until you confirm a new one
      </Notice>
    );
  }
  const isNew = quote.renewals > 0;
  const held = `held for ${seconds} ${seconds === 1 ? 'second' : 'seconds'}`;
  const title = isNew ? `New quote, ${held}` : `Price ${held}`;
  return (
    <ListRow
      left={<Ring seconds={seconds} color={isNew ? 'warning' : 'link'} />}
      title={seconds === 0 ? 'Getting a new quote' : title}
      detail={
        isNew ? (
          <PriceMove key={quote.id} quote={quote} currency={currency} />
        ) : (
          'After that you get a new quote to confirm'
        )
      }
      style={[styles.countdown, isNew && styles.renewed]}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  countdown: {
    minHeight: 60,
    paddingHorizontal: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.tint,
  },
  renewed: {backgroundColor: colors.warningTint},
  expired: {minHeight: 60},
  ring: {
    width: RING,
    height: RING,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fromTop: {transform: [{rotate: '-90deg'}]},
}));
