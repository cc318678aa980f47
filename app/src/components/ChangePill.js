import {formatPercent} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {makeVariants, radius, space, useTheme} from '../styles';
import {Icon} from './Icon';
import {Row} from './layout';
import {Text} from './Text';

const styles = StyleSheet.create({
  change: {maxWidth: '100%', borderRadius: radius.pill},
  roomy: {paddingHorizontal: space.s, paddingVertical: space.xxs},
  tight: {paddingHorizontal: 6, paddingVertical: 3, columnGap: space.xxs},
  words: {flexShrink: 1, minWidth: 0},
});

const filled = makeVariants(backgroundColor => ({backgroundColor}));

/** For each kind: its ink and fill for a rise, a fall and no change. */
const KINDS = {
  plain: {variant: 'small', up: ['gain'], down: ['loss'], flat: ['muted']},
  figure: {variant: 'body', up: ['gain'], down: ['loss'], flat: ['text']},
  white: {variant: 'body', up: ['white'], down: ['white'], flat: ['white']},
  foot: {variant: 'small', up: ['white'], down: ['white'], flat: ['white']},
  tinted: {
    variant: 'label',
    padding: styles.roomy,
    up: ['gain', 'gainTint'],
    down: ['loss', 'lossTint'],
    flat: ['muted', 'well'],
  },
  bar: {
    variant: 'label',
    padding: styles.roomy,
    up: ['barGain', 'barPill'],
    down: ['barLoss', 'barPill'],
    flat: ['onBar', 'barPill'],
  },
  card: {
    variant: 'caption',
    padding: styles.tight,
    up: ['gainOnWhite', 'white'],
    down: ['lossOnWhite', 'white'],
    flat: ['black', 'white'],
  },
};

function directionOf(percent) {
  const shown = Decimal(percent).decimalPlaces(2, Decimal.ROUND_HALF_UP);
  if (shown.isZero()) return 'flat';
  return shown.isNegative() ? 'down' : 'up';
}

/** A change with its triangle and sign, so colour is never the only cue. */
export const ChangePill = memo(function ChangePill({
  percent,
  text,
  kind = 'plain',
}) {
  const {colors} = useTheme();
  const direction = directionOf(percent);
  const {variant, padding, [direction]: palette} = KINDS[kind];
  const [ink, fill] = palette;
  return (
    <Row gap={space.xs} style={[styles.change, padding, filled(colors[fill])]}>
      {direction !== 'flat' && (
        <Icon
          name={direction === 'up' ? 'triangle' : 'triangle-down'}
          size={10}
          color={ink}
        />
      )}
      <Text
        variant={variant}
        weight="semibold"
        color={ink}
        style={styles.words}>
        {text ?? formatPercent(percent)}
      </Text>
    </Row>
  );
});
