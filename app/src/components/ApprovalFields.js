import {useSelector} from 'react-redux';
import {selectHasSecondFactor} from '../store/session';
import {CodeField} from './CodeField';
import {PasswordField} from './PasswordField';

/** What a form with these fields starts from. */
export const NO_APPROVAL = {password: '', code: ''};

/** The password and, once two-step verification is on, a code. */
export function ApprovalFields({form, label = 'Password'}) {
  const needsCode = useSelector(selectHasSecondFactor);
  return (
    <>
      <PasswordField
        {...form.field('password', {next: needsCode && 'code'})}
        label={label}
      />
      {needsCode && <CodeField {...form.field('code')} />}
    </>
  );
}
