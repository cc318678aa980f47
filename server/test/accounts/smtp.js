import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {createMail} from '../../src/platform/mail.js';
import {jobsOf} from './support.js';

/** Starts a mail server with these handlers, and gives the job that sends the queue to it. */
export async function sendingThrough(t, handlers) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...handlers,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  const settings = {
    smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mailFrom: 'exchange@example.com',
  };
  return jobsOf(createMail, {settings})['send mail'];
}
