import {Decimal} from '@exchange/core/money';
import {
  Divided,
  ListRow,
  Notice,
  Receipt,
  Section,
  Sheet,
  Text,
  ValueRow,
} from '../../components';
import {usePrint} from '../../hooks/usePrint';
import {formatCalendarDay, formatDate} from '../../utils/dates';

// One sale of years of daily buys has more lots than a sheet can draw at once.
const MOST_MATCHES = 50;

const MEANINGS = {
  sameDay: () => 'Bought on the same day',
  thirtyDays: day => `Bought within 30 days, on ${day}`,
  pool: () => 'From the pool, at its average cost',
  oldest: day => `Held since ${day}`,
};

function Match({match, asset, currency}) {
  const print = usePrint();
  const {rule, amount, cost, acquiredOn, isOverAYear} = match;
  const meaning = MEANINGS[rule](acquiredOn && formatCalendarDay(acquiredOn));
  return (
    <ListRow
      title={print.amount(amount, asset)}
      detail={isOverAYear ? `${meaning}: over a year` : meaning}
      right={print.amount(cost, currency)}
    />
  );
}

/** How one disposal's gain was worked out. */
export function DisposalSheet({disposal, currency, onClose}) {
  const print = usePrint();
  const {time, asset, amount, proceeds, cost, fee, gain, matches} = disposal;
  return (
    <Sheet title={`Sell ${print.amount(amount, asset)}`} onClose={onClose}>
      <Receipt
        label={gain.startsWith('-') ? 'Loss' : 'Gain'}
        total={print.amount(gain, currency, {signed: true})}>
        <ValueRow label="Date" value={formatDate(time)} />
        <ValueRow label="Proceeds" value={proceeds} asset={currency} />
        <ValueRow
          label="Cost of the coins"
          value={Decimal(cost).minus(fee).toFixed()}
          asset={currency}
        />
        <ValueRow label="Fee on the sale" value={fee} asset={currency} />
      </Receipt>
      {disposal.isProvisional && (
        <Notice title="Provisional">
          {`If you buy ${asset} within 30 days of this sale, it is matched with that purchase instead, and the gain changes.`}
        </Notice>
      )}
      {disposal.needsCost && (
        <Notice tone="warning">
          Some of these coins were deposited, and count as free until you add
          their cost.
        </Notice>
      )}
      <Section title="Matched with">
        <Divided>
          {matches.slice(0, MOST_MATCHES).map((match, nth) => (
            <Match key={nth} {...{match, asset, currency}} />
          ))}
        </Divided>
        {matches.length > MOST_MATCHES && (
          <Text variant="small" color="muted">
            {`The PDF and the CSV list the other ${matches.length - MOST_MATCHES}.`}
          </Text>
        )}
      </Section>
    </Sheet>
  );
}
