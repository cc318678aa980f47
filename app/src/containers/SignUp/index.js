import {
  MIN_PASSWORD_LENGTH,
  countryProblem,
  passwordProblem,
} from '@exchange/core/accounts';
import {COUNTRIES} from '@exchange/core/countries';
import {Controller} from 'react-hook-form';
import {useDispatch} from 'react-redux';
import {
  Button,
  FormField,
  Notice,
  PickerField,
  Screen,
  Text,
} from '../../components';
import {EmailField} from '../../components/EmailField';
import {useServerForm} from '../../hooks/useServerForm';
import {signUp} from '../../store/session';
import {goTo} from '../../utils/navigation';

const COUNTRY_OPTIONS = COUNTRIES.map(({code, name}) => ({
  value: code,
  label: name,
  keywords: code === 'GB' ? 'UK Britain England Scotland Wales' : undefined,
}));

export default function SignUp() {
  const dispatch = useDispatch();
  const {control, setFocus, submit, isSubmitting, failure} = useServerForm(
    {email: '', password: '', country: ''},
    values => dispatch(signUp(values)),
  );
  return (
    <Screen
      title="Sign up"
      footer={
        <Button
          label="Create account"
          onPress={submit}
          loading={isSubmitting}
        />
      }>
      <Text variant="headline" heading>
        Create your account
      </Text>
      <Text color="muted">
        Next you verify your identity with an ID document and a selfie. That
        usually takes about a minute.
      </Text>
      <EmailField
        control={control}
        hint="We send a link to confirm it"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        problem={passwordProblem}
        secure
        autoComplete="new-password"
      />
      <Controller
        control={control}
        name="country"
        rules={{validate: code => countryProblem(code) ?? true}}
        render={({field: {value, onChange}, fieldState: {error}}) => (
          <PickerField
            label="Country"
            placeholder="Where you live"
            options={COUNTRY_OPTIONS}
            searchable
            error={error?.message}
            {...{value, onChange}}
          />
        )}
      />
      {failure && <Notice tone="error">{failure}</Notice>}
      <Button
        kind="text"
        label="I already have an account"
        onPress={() => goTo('SignIn')}
      />
    </Screen>
  );
}
