import {decimalsOf} from '@exchange/core/assets';
import {calendarDay, parseDay} from '@exchange/core/days';
import {fieldText} from '@exchange/core/format';
import {parseDecimal} from '@exchange/core/parseAmount';
import {useController} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {AmountField, CurrencyChoice, Sheet, Text} from '.';
import {usePrint} from '../hooks/usePrint';
import {useServerForm} from '../hooks/useServerForm';
import {useEnterCostMutation} from '../store/movements';
import {selectDisplayCurrency} from '../store/session';
import {formatCalendarDay} from '../utils/dates';
import {DayField} from './DayField';
import {SubmitButton} from './SubmitButton';

const parseCost = (text, currency) =>
  parseDecimal(text, {
    unit: currency,
    decimals: decimalsOf(currency),
    allowZero: true,
  });

const dayProblem = text =>
  parseDay(text) ? undefined : 'Enter a date, such as 31/01/2024';

function Cost({form}) {
  const {control} = form;
  const {field} = useController({control, name: 'currency'});
  return (
    <>
      <CurrencyChoice
        label="Paid in"
        value={field.value}
        onChange={field.onChange}
      />
      <AmountField
        {...form.field('cost', {next: 'acquiredAt'})}
        label="Total cost"
        hint="For all of these coins, fees included."
        asset={field.value}
        parse={parseCost}
      />
    </>
  );
}

/** Asks what a deposit's coins cost and when they were bought, or changes the answer. */
export function CostSheet({deposit, onClose}) {
  const {id, asset, amount, cost, currency, acquiredAt} = deposit;
  const print = usePrint();
  const displayCurrency = useSelector(selectDisplayCurrency);
  const [enterCost] = useEnterCostMutation();
  const form = useServerForm(
    {
      currency: currency ?? displayCurrency,
      cost: cost ? fieldText(cost) : '',
      acquiredAt: acquiredAt ? formatCalendarDay(calendarDay(acquiredAt)) : '',
    },
    async typed => {
      await enterCost({
        id,
        currency: typed.currency,
        cost: parseCost(typed.cost, typed.currency).value,
        acquiredAt: parseDay(typed.acquiredAt),
      }).unwrap();
      onClose();
    },
  );
  return (
    <Sheet
      title={cost ? 'Change cost' : 'Add cost'}
      locked={form.isSubmitting}
      footer={<SubmitButton form={form} label="Save cost" />}
      onClose={onClose}>
      <Text color="muted">
        What did you pay for the {print.amount(amount, asset)} that you
        deposited? Your profit and your tax figures will use it.
      </Text>
      <Cost form={form} />
      <DayField
        {...form.field('acquiredAt')}
        label="Date bought"
        problem={dayProblem}
      />
    </Sheet>
  );
}
