import {formatPercent, formatPrice} from '@exchange/core/format';
import {QUOTE_LIFETIME_MS} from '@exchange/core/limits';
import {Decimal} from '@exchange/core/money';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {ListRow, Notice, Text} from '../../../components';
import {msLeft} from '../../../store/trade';
import {makeStyles, radius, space, useTheme} from '../../../styles';

const RING = 40;
const STROKE = 4;
const RING_RADIUS = (RING - STROKE) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

const secondsLeft = quote => Math.ceil(msLeft(quote) / 1000);

/** Renders again each time the quote loses a second. */
export function useSecondsLeft(quote) {
  const [wakes, setWakes] = useState(0);
  const seconds = secondsLeft(quote);
  useEffect(() => {
    if (seconds === 0) return undefined;
    const untilNext = msLeft(quote) - (seconds - 1) * 1000;
    const timer = setTimeout(() => setWakes(wakes + 1), untilNext);
    return () => clearTimeout(timer);
  }, [quote, seconds, wakes]);
  return seconds;
}

function Ring({seconds}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const circle = {
    cx: RING / 2,
    cy: RING / 2,
    r: RING_RADIUS,
    fill: 'none',
    stroke: colors.link,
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
      <Text weight="bold" color="link" allowFontScaling={false}>
        {seconds}
      </Text>
    </View>
  );
}

export function Countdown({seconds}) {
  const styles = useStyles();
  if (seconds === 0) {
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
  return (
    <ListRow
      left={<Ring seconds={seconds} />}
      title={`Price held for ${seconds} ${seconds === 1 ? 'second' : 'seconds'}`}
      detail="After that you get a new quote to confirm"
      style={styles.countdown}
    />
  );
}

/** How a new quote differs from the one that ran out. */
export function PriceMove({from, to, currency}) {
  const percent = Decimal(to).minus(from).div(from).times(100);
  const move = percent.isZero()
    ? 'The price has not changed.'
    : `The price ${percent.isNegative() ? 'fell' : 'rose'} from ${formatPrice(from, currency)} to ${formatPrice(to, currency)} (${formatPercent(percent)}).`;
  return (
    <Notice
      tone="warning"
      icon="refresh"
      title="New quote: check it and confirm again">
      {move}
    </Notice>
  );
}

const useStyles = makeStyles(({colors}) => ({
  countdown: {
    minHeight: 60,
    paddingHorizontal: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.tint,
  },
  expired: {minHeight: 60},
  ring: {
    width: RING,
    height: RING,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fromTop: {transform: [{rotate: '-90deg'}]},
}));
