import {readCode} from '@exchange/core/withdrawals';
import {useDispatch, useSelector} from 'react-redux';
import {FormField, Screen, Text} from '../../components';
import {OutboxButton} from '../../components/OutboxButton';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {selectUser} from '../../store/session';
import {confirmWithdrawal} from '../../store/withdrawals';
import {formatDateTime} from '../../utils/dates';
import {CancelButton} from './CancelButton';
import {Summary} from './Summary';

/** A withdrawal to somewhere new waits here for the code that was mailed. */
export function CodeStep({withdrawal}) {
  const dispatch = useDispatch();
  const email = useSelector(state => selectUser(state)?.email);
  const {id, confirmBy} = withdrawal;
  const form = useServerForm({code: ''}, ({code}) =>
    dispatch(confirmWithdrawal(id, code)),
  );
  return (
    <Screen
      title="Withdraw"
      footer={<SubmitButton form={form} label="Confirm withdrawal" />}>
      <Text variant="headline" heading>
        Check your e-mail
      </Text>
      <Text>
        {`You have not sent money here before, so we sent a code to ${email}.`}
      </Text>
      <FormField
        {...form.field('code')}
        label="Code"
        hint={`It works until ${formatDateTime(confirmBy)}. After that the money goes back to your balance.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        problem={text => readCode(text).error}
      />
      <OutboxButton to={email} />
      <Summary of={withdrawal} />
      <CancelButton id={id} />
    </Screen>
  );
}
