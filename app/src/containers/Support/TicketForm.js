import {messageProblem, subjectProblem} from '@exchange/core/support';
import {useForm} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {Button, FormField, Notice} from '../../components';
import {selectIsOffline} from '../../store/connection';
import {useOpenTicketMutation} from '../../store/support';

export const useTicketForm = () =>
  useForm({defaultValues: {subject: '', body: ''}});

export function TicketForm({form: {control, handleSubmit, reset}}) {
  const offline = useSelector(selectIsOffline);
  const [openTicket, {error, isLoading, isSuccess}] = useOpenTicketMutation();
  const submit = handleSubmit(async ticket => {
    if ((await openTicket(ticket)).data) reset();
  });
  return (
    <>
      <FormField
        control={control}
        name="subject"
        label="Subject"
        problem={subjectProblem}
      />
      <FormField
        multiline
        control={control}
        name="body"
        label="Message"
        problem={messageProblem}
      />
      {error && <Notice tone="error">{error.message}</Notice>}
      {isSuccess && (
        <Notice tone="success">
          Message sent. We will answer here and by e-mail.
        </Notice>
      )}
      <Button
        label="Send message"
        loading={isLoading}
        disabled={offline}
        onPress={submit}
      />
    </>
  );
}
