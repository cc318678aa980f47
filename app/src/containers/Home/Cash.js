import {CURRENCIES, FIAT} from '@exchange/core/assets';
import {formatFiat, formatPrice} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {amountHeld} from '@exchange/core/portfolio';
import {AssetIcon, Divided, ListRow, Section} from '../../components';
import {useValuation} from '../../hooks/useValuation';
import {totalOf} from '../../store/portfolio';
import {goTo} from '../../utils/navigation';

function describe(balance, {currency, gbpRate, mask}) {
  const {asset, available, locked} = balance;
  if (Decimal(locked).gt(0)) {
    return `${mask(formatFiat(available, asset))} available to trade`;
  }
  if (asset === currency) return 'Available to trade';
  const amount = mask(formatFiat(amountHeld(balance), asset));
  return gbpRate ? `${amount} · €1 = ${formatPrice(gbpRate, 'GBP')}` : amount;
}

/** The currencies held, and always the display currency. */
export function Cash({style}) {
  const valuation = useValuation();
  const {cash, currency, show} = valuation;
  const none = {asset: currency, available: '0', locked: '0', value: '0'};
  const rows = CURRENCIES.map(
    symbol =>
      cash.find(({asset}) => asset === symbol) ?? (symbol === currency && none),
  ).filter(Boolean);

  return (
    <Section
      title="Cash"
      aside={rows.length > 1 ? show(totalOf(rows, 'value')) : undefined}
      style={style}>
      <Divided>
        {rows.map(balance => (
          <ListRow
            key={balance.asset}
            left={<AssetIcon asset={balance.asset} />}
            title={FIAT[balance.asset].name}
            detail={describe(balance, valuation)}
            right={show(balance.value)}
            label={`${FIAT[balance.asset].name} balance, ${show(balance.value)}`}
            onPress={() => goTo('Holding', {asset: balance.asset})}
          />
        ))}
      </Divided>
    </Section>
  );
}
