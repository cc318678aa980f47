import {ASSETS, pairOf} from '@exchange/core/assets';
import {CARD_HOLD_NOTE} from '@exchange/core/cardHold';
import {DAILY_CARD_CAP_EUR, MIN_ORDER_TOTAL} from '@exchange/core/limits';
import {Decimal, roundFiat} from '@exchange/core/money';
import {withdrawalFee} from '@exchange/core/withdrawals';
import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  AssetIcon,
  CurrencyChoice,
  Divided,
  ListRow,
  Screen,
  Section,
  Text,
  ValueRow,
} from '../../components';
import {Freshness} from '../../components/Freshness';
import {TradingCosts} from '../../components/TradingCosts';
import {useVisibleSelector} from '../../hooks/useVisibleSelector';
import {selectTicker} from '../../store/market';
import {selectDisplayCurrency} from '../../store/session';
import {formatUnhidden} from '../../utils/amounts';
import {pairsIn} from '../../utils/listPairs';

const A_CENT = '0.01';

const Note = props => (
  <Text variant="label" weight="regular" color="muted" {...props} />
);

/** Every figure here is the one that core charges. */
export default function Fees() {
  const displayCurrency = useSelector(selectDisplayCurrency);
  const [chosen, setCurrency] = useState();
  const currency = chosen ?? displayCurrency;
  const cashFee = withdrawalFee(currency);
  return (
    <Screen title="Fees" cards>
      <Section
        title="Buying and selling"
        aside={<CurrencyChoice value={currency} onChange={setCurrency} />}>
        <TradingCosts
          currency={currency}
          note="Orders at a price and repeating buys are paid from your cash, and cost the same as any other."
        />
      </Section>
      <Section title="Paying in and out">
        <View>
          <ValueRow label="Depositing cash or coins" value="Free" />
          <ValueRow
            label="Withdrawing cash"
            value={
              Decimal(cashFee).isZero()
                ? 'Free'
                : formatUnhidden(cashFee, currency)
            }
          />
          <ValueRow
            label="Smallest order"
            value={MIN_ORDER_TOTAL}
            asset={currency}
            unhidden
          />
          <ValueRow
            label="Most by card in 24 hours"
            value={DAILY_CARD_CAP_EUR}
            asset="EUR"
            unhidden
          />
        </View>
        <Note>{CARD_HOLD_NOTE}</Note>
      </Section>
      <Section
        title="Withdrawing coins"
        aside={<Freshness pairs={pairsIn(currency)} />}>
        <Note>A fixed fee, which comes out of the amount that you send.</Note>
        <Divided>
          {ASSETS.map(asset => (
            <CoinFee key={asset.symbol} {...{asset, currency}} />
          ))}
        </Divided>
      </Section>
    </Screen>
  );
}

function CoinFee({asset: {symbol, name, network}, currency}) {
  const fee = withdrawalFee(symbol);
  const worth = useVisibleSelector(state => {
    const last = selectTicker(state, pairOf(symbol, currency))?.last;
    return last && roundFiat(Decimal(fee).times(last));
  });
  return (
    <ListRow
      left={<AssetIcon asset={symbol} />}
      title={name}
      detail={network === name ? undefined : network}
      right={
        <>
          <Text weight="semibold" align="right">
            {formatUnhidden(fee, symbol)}
          </Text>
          {worth && (
            <Text variant="small" color="muted" align="right">
              {Decimal(worth).isZero()
                ? `Under ${formatUnhidden(A_CENT, currency)}`
                : `About ${formatUnhidden(worth, currency)}`}
            </Text>
          )}
        </>
      }
    />
  );
}
