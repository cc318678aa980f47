import {FormField} from './FormField';

/** A typed calendar day. Android has no such keypad, and shows its full keyboard. */
export const DayField = props => (
  <FormField
    placeholder="DD/MM/YYYY"
    keyboardType="numbers-and-punctuation"
    autoComplete="off"
    autoCorrect={false}
    {...props}
  />
);
