import {CURRENCIES, isFiat} from '@exchange/core/assets';
import {MIN_ORDER_TOTAL} from '@exchange/core/limits';
import {useState} from 'react';
import {View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {
  Button,
  Empty,
  ErrorState,
  Loading,
  Notice,
  Screen,
  Segmented,
  Text,
} from '../../components';
import {useAccountGate} from '../../hooks/useAccountGate';
import {usePrint} from '../../hooks/usePrint';
import {selectIsEnabled} from '../../store/market';
import {selectDisplayCurrency} from '../../store/session';
import {useSweepPreviewQuery} from '../../store/sweeps';
import {formatUnhidden, totalOf} from '../../utils/amounts';
import {goBack} from '../../utils/navigation';
import {Line, Totals} from './Lines';

const REPRICE_EVERY_MS = 5_000;
const TARGETS = CURRENCIES.map(value => ({value, label: `To ${value}`}));

export function Preview({wanted, onConvert, isConverting, failure}) {
  const print = usePrint();
  const {offline, guard} = useAccountGate();
  const usual = useSelector(selectDisplayCurrency);
  const [currency, setCurrency] = useState(isFiat(wanted) ? wanted : usual);
  const [kept, setKept] = useState([]);
  const {currentData, error, refetch} = useSweepPreviewQuery(currency, {
    pollingInterval: isConverting ? 0 : REPRICE_EVERY_MS,
  });
  const items = useSelector(
    state =>
      (currentData?.items ?? []).filter(({asset}) =>
        selectIsEnabled(state, asset),
      ),
    shallowEqual,
  );
  const chosen = items.filter(({asset}) => !kept.includes(asset));
  const toggle = asset =>
    setKept(
      kept.includes(asset)
        ? kept.filter(other => other !== asset)
        : [...kept, asset],
    );
  const convert = () =>
    onConvert({assets: chosen.map(({asset}) => asset), currency});

  function content() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!currentData) return <Loading />;
    if (items.length === 0) {
      return (
        <Empty
          icon="check"
          title="No small balances"
          detail="Coins that are too few to sell are listed here, unless their trading is paused."
          action={{label: 'Done', kind: 'tinted', onPress: goBack}}
        />
      );
    }
    return (
      <>
        <View>
          {items.map(item => (
            <Line
              key={item.asset}
              item={item}
              currency={currency}
              isChosen={chosen.includes(item)}
              onToggle={() => toggle(item.asset)}
            />
          ))}
        </View>
        <Totals label="You receive" items={chosen} currency={currency} />
        <Text variant="small" color="muted">
          The price is set when you convert, so the result may differ a little.
        </Text>
      </>
    );
  }

  return (
    <Screen
      eye
      title="Small balances"
      footer={
        items.length > 0 && (
          <Button
            label={`Convert to ${print.amount(totalOf(chosen, 'total'), currency)}`}
            onPress={guard(convert)}
            loading={isConverting}
            disabled={offline || Boolean(error) || chosen.length === 0}
          />
        )
      }>
      <Text color="muted">
        {`Turn holdings that are too small to sell, such as those worth under ${formatUnhidden(MIN_ORDER_TOTAL, currency)}, into cash.`}
      </Text>
      <Segmented
        label="Convert to"
        options={TARGETS}
        value={currency}
        onChange={setCurrency}
      />
      {failure && <Notice tone="error">{failure}</Notice>}
      {content()}
    </Screen>
  );
}
