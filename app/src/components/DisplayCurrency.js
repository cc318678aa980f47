import {useSelector} from 'react-redux';
import {useUserChanges} from '../hooks/useUserChanges';
import {selectRate} from '../store/market';
import {formatCalendarDay} from '../utils/dates';
import {Notice, Section, Segmented, Stack, Text} from '.';

const CURRENCIES = [
  {value: 'EUR', label: '€ Euro'},
  {value: 'GBP', label: '£ Pound'},
];

export function DisplayCurrency() {
  const {user, change, error} = useUserChanges();
  const rate = useSelector(selectRate);

  return (
    <Section title="Display currency">
      <Stack>
        <Segmented
          label="Display currency"
          options={CURRENCIES}
          value={user.displayCurrency}
          onChange={displayCurrency => change({displayCurrency})}
        />
        <Text variant="small" color="muted">
          {rate
            ? `€1 = £${rate.GBP}, the European Central Bank’s rate of ${formatCalendarDay(rate.date)}`
            : 'The European Central Bank’s rate is not available yet.'}
        </Text>
        {error && <Notice tone="error" title={error.message} />}
      </Stack>
    </Section>
  );
}
