import {format, parseISO, subDays} from 'date-fns';
import {View} from 'react-native';
import {Divider, Row, Text, ValueRow} from '../../components';
import {usePrint} from '../../hooks/usePrint';
import {makeStyles, radius, space} from '../../styles';
import {formatCalendarDay} from '../../utils/dates';
import {Gain} from './Gain';

/** `from` and `to` carry the report's own offset, so each begins with its day there. */
function periodOf({from, to, year, currentYear}) {
  const lastDay = format(subDays(parseISO(to.slice(0, 10)), 1), 'yyyy-MM-dd');
  const end = year === currentYear ? 'today' : formatCalendarDay(lastDay);
  return `${formatCalendarDay(from.slice(0, 10))} to ${end}`;
}

function Total({label, text}) {
  return (
    <View style={useStyles().total}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="label">{text}</Text>
    </View>
  );
}

export function Totals({report}) {
  const styles = useStyles();
  const print = usePrint();
  const {currency, net, netHeldOverAYear} = report;
  const cash = value => print.amount(value, currency);
  const signed = value => print.amount(value, currency, {signed: true});
  return (
    <View style={styles.card}>
      <View>
        <Text variant="small" color="muted">
          {`Net ${net.startsWith('-') ? 'loss' : 'gain'}, ${periodOf(report)}`}
        </Text>
        <Gain
          value={net}
          currency={currency}
          variant="headline"
          weight="bold"
        />
      </View>
      <Divider />
      <Row wrap>
        <Row wrap style={styles.pair}>
          <Total label="Proceeds" text={cash(report.proceeds)} />
          <Total label="Costs" text={cash(report.costs)} />
        </Row>
        <Row wrap style={styles.pair}>
          <Total label="Gains" text={signed(report.gains)} />
          <Total label="Losses" text={signed(report.losses)} />
        </Row>
      </Row>
      {netHeldOverAYear && (
        <>
          <Divider />
          <ValueRow
            label="On coins held over a year"
            value={signed(netHeldOverAYear)}
          />
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.well,
  },
  // Four across, or else two by two.
  pair: {flexGrow: 1, flexShrink: 1, minWidth: 140},
  total: {flexGrow: 1, minWidth: '45%'},
}));
