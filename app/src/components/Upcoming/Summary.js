import {fundsSetAside} from '@exchange/core/targets';
import {Icon, ListRow} from '..';
import {usePrint} from '../../hooks/usePrint';
import {useOpenOrders, usePlans} from '../../store/upcoming';
import {makeStyles, radius, size, space, useIsWide} from '../../styles';
import {describeSetAside} from '../../utils/holds';
import {goTo} from '../../utils/navigation';

const counted = (count, noun) =>
  count > 0 && `${count} ${noun}${count === 1 ? '' : 's'}`;

/** One row that leads to all that is upcoming, if anything is. */
export function UpcomingSummary() {
  const styles = useStyles();
  const isWide = useIsWide();
  const print = usePrint();
  const orders = useOpenOrders();
  const plans = usePlans().filter(({status}) => status === 'active');
  const title = [
    counted(orders.length, 'open order'),
    counted(plans.length, 'repeating buy'),
  ]
    .filter(Boolean)
    .join(', ');
  if (!title) return null;
  return (
    <ListRow
      chevron
      left={<Icon name="calendar-clock-outline" color="link" />}
      title={title}
      detail={
        orders.length > 0 && describeSetAside(orders.map(fundsSetAside), print)
      }
      onPress={() => goTo('History', {tab: 'orders', asset: undefined})}
      style={isWide ? styles.card : styles.row}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {
    paddingHorizontal: space.l,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  row: {
    minHeight: size.target,
    marginTop: -space.s,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));
