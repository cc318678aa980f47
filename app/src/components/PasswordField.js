import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  passwordProblem,
} from '@exchange/core/accounts';
import {useSelector} from 'react-redux';
import {TRIAL_PASSWORD, selectIsTrial} from '../store/session';
import {FormField} from './FormField';

function entryProblem(text) {
  if (text === '') return 'Enter your password';
  if ([...text].length > MAX_PASSWORD_LENGTH) {
    return `That is too long: a password has at most ${MAX_PASSWORD_LENGTH} characters`;
  }
}

/** Asks for the password that the user has. */
export function PasswordField(props) {
  const isTrial = useSelector(selectIsTrial);
  return (
    <FormField
      secure
      label="Password"
      hint={isTrial && `This trial account’s password is ${TRIAL_PASSWORD}`}
      autoComplete="current-password"
      problem={entryProblem}
      {...props}
    />
  );
}

export const NewPasswordField = props => (
  <FormField
    secure
    label="Password"
    hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
    autoComplete="new-password"
    problem={passwordProblem}
    {...props}
  />
);
