import {isFiat} from '@exchange/core/assets';
import {amountHeld} from '@exchange/core/portfolio';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Row} from '../../components';
import {LockedFunds} from '../../components/LockedFunds';
import {Performance} from '../../components/Performance';
import {UpcomingSummary} from '../../components/Upcoming/Summary';
import {useIsFirstFrame} from '../../hooks/useIsFirstFrame';
import {selectBalances} from '../../store/portfolio';
import {space, useIsWide} from '../../styles';
import {Holdings} from './Holdings';
import {NoAssets} from './NoAssets';
import {PendingOrders, RecentOrders} from './Orders';
import {PopularMarkets} from './PopularMarkets';

export function Overview() {
  const isWide = useIsWide();
  const isFirstFrame = useIsFirstFrame();
  const balances = Object.values(useSelector(selectBalances));
  const held = balances.filter(balance => amountHeld(balance).gt(0));
  const isCoin = ({asset}) => !isFiat(asset);
  const hasTraded = balances.some(isCoin);

  return (
    <>
      {!isWide && <UpcomingSummary />}
      <PendingOrders />
      <LockedFunds reason="withdrawal" />
      {held.length === 0 && <NoAssets />}
      {held.length > 0 && <Holdings />}
      {hasTraded && !isFirstFrame && isWide && (
        <Row gap={space.l} align="stretch" wrap>
          <Performance style={styles.half} />
          <RecentOrders style={styles.half} />
        </Row>
      )}
      {hasTraded && !isFirstFrame && !isWide && <Performance />}
      {!held.some(isCoin) && !isWide && <PopularMarkets />}
    </>
  );
}

const styles = StyleSheet.create({half: {flexGrow: 1, flexBasis: 320}});
