import {CURRENCIES, FIAT} from '@exchange/core/assets';
import {formatPrice} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {amountHeld} from '@exchange/core/portfolio';
import {memo} from 'react';
import {AssetIcon, Divided, ListRow, Section} from '../../components';
import {useValuation} from '../../hooks/useValuation';
import {totalOf} from '../../utils/amounts';
import {goTo} from '../../utils/navigation';

function describe(balance, {currency, gbpRate, print}) {
  const {asset, available, locked} = balance;
  if (Decimal(locked).gt(0)) {
    return `${print.amount(available, asset)} available to trade`;
  }
  if (asset === currency) return 'Available to trade';
  const amount = print.amount(amountHeld(balance), asset);
  return gbpRate ? `${amount} · €1 = ${formatPrice(gbpRate, 'GBP')}` : amount;
}

const CashRow = memo(function CashRow({asset, detail, value}) {
  const {name} = FIAT[asset];
  return (
    <ListRow
      left={<AssetIcon asset={asset} />}
      title={name}
      detail={detail}
      right={value}
      label={`${name} balance, ${value}`}
      onPress={() => goTo('Holding', {asset})}
    />
  );
});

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
          <CashRow
            key={balance.asset}
            asset={balance.asset}
            detail={describe(balance, valuation)}
            value={show(balance.value)}
          />
        ))}
      </Divided>
    </Section>
  );
}
