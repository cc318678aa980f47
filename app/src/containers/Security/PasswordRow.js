import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Notice} from '../../components';
import {NewPasswordField} from '../../components/PasswordField';
import {SecurityRow} from '../../components/SecurityRow';
import {changePassword} from '../../store/security';

export function PasswordRow() {
  const dispatch = useDispatch();
  const [isChanged, setChanged] = useState(false);

  async function change(values) {
    await dispatch(changePassword(values));
    setChanged(true);
  }

  return (
    <>
      <SecurityRow
        icon="form-textbox-password"
        title="Change password"
        explanation="Your other devices will be signed out."
        blank={{newPassword: ''}}
        passwordLabel="Current password"
        button={{label: 'Save password'}}
        onSend={change}>
        {form => (
          <NewPasswordField
            {...form.field('newPassword', {next: 'password'})}
            label="New password"
          />
        )}
      </SecurityRow>
      {isChanged && <Notice tone="success">Your password has changed.</Notice>}
    </>
  );
}
