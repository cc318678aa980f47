import {formatRounded} from '@exchange/core/format';
import {useDispatch, useSelector} from 'react-redux';
import {selectRate} from '../store/market';
import {changeUser, selectChangedUser} from '../store/userChanges';
import {formatCalendarDay} from '../utils/dates';
import {Section, Segmented, Stack, Text} from '.';
import {UnsavedChange} from './UnsavedChange';

const CURRENCIES = [
  {value: 'EUR', label: '€ Euro'},
  {value: 'GBP', label: '£ Pound'},
];

export function DisplayCurrency() {
  const dispatch = useDispatch();
  const user = useSelector(selectChangedUser);
  const rate = useSelector(selectRate);

  return (
    <Section title="Display currency">
      <Stack>
        <Segmented
          label="Display currency"
          options={CURRENCIES}
          value={user.displayCurrency}
          onChange={value =>
            dispatch(changeUser({field: 'displayCurrency', value}))
          }
        />
        <Text variant="small" color="muted">
          {rate
            ? `${formatRounded(1, 'EUR')} = ${formatRounded(rate.GBP, 'GBP')}, the European Central Bank’s rate of ${formatCalendarDay(rate.date)}`
            : 'The European Central Bank’s rate is not available yet.'}
        </Text>
        <UnsavedChange field="displayCurrency" />
      </Stack>
    </Section>
  );
}
