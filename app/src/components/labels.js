import {formatPercent} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {View} from 'react-native';
import {makeStyles, radius, space, useTheme} from '../styles';
import {Icon} from './Icon';
import {Row} from './layout';
import {Text} from './Text';

/** For each kind of pill: its ink and fill for a rise, a fall and no change. */
const PILLS = {
  plain: {up: ['gain'], down: ['loss'], flat: ['muted']},
  tinted: {
    up: ['gain', 'gainTint'],
    down: ['loss', 'lossTint'],
    flat: ['muted', 'well'],
  },
  bar: {
    up: ['barGain', 'barPill'],
    down: ['barLoss', 'barPill'],
    flat: ['onBar', 'barPill'],
  },
  card: {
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
export function ChangePill({percent, text, kind = 'plain', style}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const direction = directionOf(percent);
  const [ink, fill] = PILLS[kind][direction];
  return (
    <Row
      gap={space.xs}
      style={[fill && styles.pill, {backgroundColor: colors[fill]}, style]}>
      {direction !== 'flat' && (
        <Icon
          name={direction === 'up' ? 'triangle' : 'triangle-down'}
          size={10}
          color={ink}
        />
      )}
      <Text
        variant={fill && kind !== 'card' ? 'label' : 'small'}
        weight="semibold"
        color={ink}
        style={styles.shrinks}>
        {text ?? formatPercent(percent)}
      </Text>
    </Row>
  );
}

const done = label => ({label, icon: 'check-circle', color: 'gain'});
const waiting = label => ({label, icon: 'clock-outline', color: 'warning'});
const failed = label => ({label, icon: 'alert-circle', color: 'loss'});
const over = label => ({label, icon: 'cancel', color: 'muted'});

const STATUSES = {
  filled: done('Filled'),
  completed: done('Completed'),
  sent: done('Sent'),
  verified: done('Verified'),
  answered: done('Answered'),
  created: waiting('Placed'),
  awaiting_payment: waiting('Awaiting payment'),
  pending: waiting('Pending'),
  requested: waiting('Requested'),
  processing: waiting('Processing'),
  open: waiting('Open'),
  failed: failed('Failed'),
  rejected: failed('Rejected'),
  cancelled: over('Cancelled'),
  closed: over('Closed'),
  none: over('Not verified'),
};

export const statusName = status => STATUSES[status].label;

export function StatusLabel({status, label = statusName(status)}) {
  const {icon, color} = STATUSES[status];
  return (
    <Row gap={space.xs}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="small" weight="semibold" color={color}>
        {label}
      </Text>
    </Row>
  );
}

export function Tag({label}) {
  return (
    <View style={useStyles().tag}>
      <Text variant="caption" color="warning">
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  pill: {
    paddingHorizontal: space.s,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
  },
  shrinks: {flexShrink: 1},
  tag: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.tag,
    backgroundColor: colors.warningTint,
  },
}));
