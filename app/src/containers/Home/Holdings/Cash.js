import {CURRENCIES, FIAT} from '@exchange/core/assets';
import {formatPrice, formatRounded} from '@exchange/core/format';
import {Decimal} from '@exchange/core/money';
import {amountHeld} from '@exchange/core/portfolio';
import {memo} from 'react';
import {AssetIcon, Divided, ListRow, Section} from '../../../components';
import {totalOf} from '../../../utils/amounts';
import {goTo} from '../../../utils/navigation';

const NONE = {available: '0', locked: '0', value: '0', valueEur: '0'};

function noteOn({asset, locked}, {currency, gbpRate, print}) {
  if (Decimal(locked).gt(0)) return `${print.amount(locked, asset)} set aside`;
  if (asset === currency || !gbpRate) return 'Available to trade';
  return `${formatRounded('1', 'EUR')} = ${formatPrice(gbpRate, 'GBP')}`;
}

/** The currencies held, and always the display currency. */
export function cashRowsOf(valuation) {
  const {cash, currency, show} = valuation;
  return CURRENCIES.map(
    symbol =>
      cash.find(({asset}) => asset === symbol) ??
      (symbol === currency && {asset: symbol, ...NONE}),
  )
    .filter(Boolean)
    .map(balance => ({
      balance,
      asset: balance.asset,
      label: `${FIAT[balance.asset].name} balance, ${show(balance.value)}`,
      note: noteOn(balance, valuation),
      value: show(balance.value),
    }));
}

const CashRow = memo(function CashRow({asset, label, detail, value}) {
  return (
    <ListRow
      left={<AssetIcon asset={asset} />}
      title={FIAT[asset].name}
      right={value}
      {...{label, detail}}
      onPress={() => goTo('Holding', {asset})}
    />
  );
});

export function Cash({valuation}) {
  const {cash, currency, print, show} = valuation;
  const rows = cashRowsOf(valuation);
  return (
    <Section
      title="Cash"
      aside={rows.length > 1 ? show(totalOf(cash, 'value')) : undefined}>
      <Divided>
        {rows.map(({balance, note, ...row}) => (
          <CashRow
            key={row.asset}
            {...row}
            detail={
              row.asset === currency
                ? note
                : `${print.amount(amountHeld(balance), row.asset)} · ${note}`
            }
          />
        ))}
      </Divided>
    </Section>
  );
}
