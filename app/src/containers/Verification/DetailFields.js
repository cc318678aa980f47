import {calendarDay, parseDay} from '@exchange/core/days';
import {DETAIL_RULES} from '@exchange/core/identity';
import {useWatch} from 'react-hook-form';
import {FormField, Stack} from '../../components';
import {DayField} from '../../components/DayField';
import {formatCalendarDay} from '../../utils/dates';

const NAMES = Object.keys(DETAIL_RULES);

export function DetailFields({form}) {
  const birthDate = parseDay(useWatch({control: form.control, name: 'dob'}));
  const field = name => ({
    ...form.field(name, {next: NAMES[NAMES.indexOf(name) + 1]}),
    problem: text => DETAIL_RULES[name](text, calendarDay(Date.now())),
    autoCapitalize: 'words',
    autoCorrect: false,
  });

  return (
    <Stack>
      <FormField
        {...field('legalName')}
        label="Legal name"
        hint="As it appears on your document"
        autoComplete="name"
      />
      <DayField
        {...field('dob')}
        label="Date of birth"
        hint={birthDate ? formatCalendarDay(birthDate) : 'Day, month and year'}
      />
      <FormField
        {...field('addressLine')}
        label="Street address"
        autoComplete="street-address"
      />
      <FormField
        {...field('city')}
        label="Town or city"
        textContentType="addressCity"
      />
      <FormField
        {...field('postcode')}
        label="Postcode"
        autoComplete="postal-code"
        autoCapitalize="characters"
      />
    </Stack>
  );
}
