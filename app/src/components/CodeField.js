import {readSecondFactorCode} from '@exchange/core/secondFactor';
import {useState} from 'react';
import {Button} from './Button';
import {FormField} from './FormField';

export const AuthenticatorField = props => (
  <FormField
    label="Authenticator code"
    hint="The 6 digits in your authenticator app"
    inputMode="numeric"
    autoComplete="one-time-code"
    problem={text => readSecondFactorCode(text).error}
    {...props}
  />
);

const RECOVERY = {
  label: 'Recovery code',
  hint: 'One of those that you saved. Each works once',
  inputMode: 'text',
  autoComplete: 'off',
  autoCapitalize: 'characters',
  autoCorrect: false,
};

/** Takes either kind of code. The button is for a phone, whose number pad has no letters. */
export function CodeField(props) {
  const [isRecovery, setRecovery] = useState(false);
  return (
    <>
      <AuthenticatorField {...(isRecovery && RECOVERY)} {...props} />
      <Button
        kind="text"
        label={isRecovery ? 'Use the authenticator app' : 'Use a recovery code'}
        onPress={() => setRecovery(!isRecovery)}
      />
    </>
  );
}
