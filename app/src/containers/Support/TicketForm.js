import {messageProblem, subjectProblem} from '@exchange/core/support';
import {FormField, Notice} from '../../components';
import {SubmitButton} from '../../components/SubmitButton';
import {useServerForm} from '../../hooks/useServerForm';
import {useOpenTicketMutation} from '../../store/support';

export function TicketForm() {
  const [openTicket, {isSuccess}] = useOpenTicketMutation();
  const form = useServerForm(
    {subject: '', body: ''},
    ticket => openTicket(ticket).unwrap(),
    {draft: 'ticket'},
  );
  return (
    <>
      <FormField
        {...form.field('subject', {next: 'body'})}
        label="Subject"
        problem={subjectProblem}
      />
      <FormField
        multiline
        {...form.field('body')}
        label="Message"
        problem={messageProblem}
      />
      {isSuccess && !form.formState.isDirty && (
        <Notice tone="success">
          Message sent. We will answer here and by e-mail.
        </Notice>
      )}
      <SubmitButton form={form} label="Send message" />
    </>
  );
}
