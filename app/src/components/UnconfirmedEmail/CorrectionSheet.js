import {useDispatch} from 'react-redux';
import {Button, Sheet} from '..';
import {useServerForm} from '../../hooks/useServerForm';
import {changeEmail} from '../../store/account';
import {goTo} from '../../utils/navigation';
import {ApprovalFields, NO_APPROVAL} from '../ApprovalFields';
import {EmailField} from '../EmailField';
import {SubmitButton} from '../SubmitButton';

export function CorrectionSheet({email, onClose}) {
  const dispatch = useDispatch();
  const form = useServerForm({email, ...NO_APPROVAL}, values =>
    dispatch(changeEmail(values)).then(onClose),
  );

  function contactSupport() {
    onClose();
    goTo('Support', {tab: 'messages'});
  }

  const footer = (
    <>
      <SubmitButton form={form} label="Save and send a link" />
      <Button
        kind="text"
        label="Contact support"
        disabled={form.isSubmitting}
        onPress={contactSupport}
      />
    </>
  );
  return (
    <Sheet
      title="Change e-mail address"
      locked={form.isSubmitting}
      footer={footer}
      onClose={onClose}>
      <EmailField {...form.field('email', {next: 'password'})} />
      <ApprovalFields form={form} />
    </Sheet>
  );
}
