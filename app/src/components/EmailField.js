import {emailProblem} from '@exchange/core/accounts';
import {FormField} from './FormField';

export const EmailField = props => (
  <FormField
    name="email"
    label="E-mail"
    problem={emailProblem}
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);
