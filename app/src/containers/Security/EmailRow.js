import {emailProblem} from '@exchange/core/accounts';
import {normaliseEmail} from '@exchange/core/email';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Notice, Stack} from '../../components';
import {EmailField} from '../../components/EmailField';
import {OutboxButton} from '../../components/OutboxButton';
import {SecurityRow} from '../../components/SecurityRow';
import {changeEmail} from '../../store/account';
import {selectUser} from '../../store/session';

export function EmailRow() {
  const dispatch = useDispatch();
  const {email, emailConfirmed} = useSelector(selectUser);
  const [sentTo, setSentTo] = useState();

  const problem = text =>
    normaliseEmail(text) === email
      ? 'That is already your address'
      : emailProblem(text);

  async function change(values) {
    setSentTo((await dispatch(changeEmail(values))).email);
  }

  return (
    <>
      <SecurityRow
        icon="email-edit-outline"
        title="Change e-mail address"
        detail={email}
        explanation={
          emailConfirmed
            ? `We first send a link to ${email}, and then one to the new address. If you can no longer read that mailbox, write to us under Support.`
            : 'We will send a link to the new address.'
        }
        blank={{email: ''}}
        button={{label: 'Send the link'}}
        onSend={change}>
        {form => (
          <EmailField
            {...form.field('email', {next: 'password'})}
            label="New e-mail address"
            problem={problem}
          />
        )}
      </SecurityRow>
      {sentTo === email && (
        <Stack>
          <Notice tone="success">{`Open the link that we sent to ${email}.`}</Notice>
          <OutboxButton to={email} />
        </Stack>
      )}
    </>
  );
}
