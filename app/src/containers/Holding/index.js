import {assetOf, isFiat, pairOf} from '@exchange/core/assets';
import {formatAmount} from '@exchange/core/format';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Empty, Screen, Section, ValueRow} from '../../components';
import {BalancesNotLoaded} from '../../components/BalancesNotLoaded';
import {HoldingSummary} from '../../components/HoldingCard';
import {LockedFunds} from '../../components/LockedFunds';
import {MarketRow} from '../../components/MarketRow';
import {Performance} from '../../components/Performance';
import {useMask} from '../../hooks/useMask';
import {useRefresh} from '../../hooks/useRefresh';
import {selectBalance, selectHasPortfolio} from '../../store/portfolio';
import {selectDisplayCurrency} from '../../store/session';
import {goTo} from '../../utils/navigation';
import {Actions, WithdrawRow} from './Actions';
import {Activity} from './Activity';

export default function Holding({route}) {
  const asset = route.params.asset.toUpperCase();
  const isLoaded = useSelector(selectHasPortfolio);
  const refresh = useRefresh();
  if (!assetOf(asset)) {
    return (
      <Screen title="Holdings">
        <Empty
          icon="magnify"
          title="There is no such asset"
          detail="Go back to see what you hold."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={assetOf(asset).name}
      eye
      cards
      {...refresh}
      footer={<Actions asset={asset} />}>
      {isLoaded ? <Figures asset={asset} /> : <BalancesNotLoaded />}
      <Activity asset={asset} />
    </Screen>
  );
}

const showPair = pair => goTo('AssetDetail', {pair});

function Figures({asset}) {
  const mask = useMask();
  const currency = useSelector(selectDisplayCurrency);
  const balance = useSelector(state => selectBalance(state, asset));
  const isCoin = !isFiat(asset);
  return (
    <>
      <HoldingSummary asset={asset} isLink={false} />
      <LockedFunds asset={asset} />
      <Section>
        <View>
          {isCoin && (
            <MarketRow pair={pairOf(asset, currency)} onPress={showPair} />
          )}
          <ValueRow
            label="Available"
            strong={!isCoin}
            value={mask(formatAmount(balance?.available ?? 0, asset))}
          />
          {assetOf(asset).tradable && <WithdrawRow asset={asset} />}
        </View>
      </Section>
      {isCoin && balance && <Performance asset={asset} />}
    </>
  );
}
