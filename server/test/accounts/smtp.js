import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {createMail} from '../../src/platform/mail.js';
import {server} from './support.js';

/** Starts a mail server with these handlers, and gives what posts letters to it: each an address, or some of its fields. */
export async function sendingThrough(t, handlers, urlOptions = '') {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...handlers,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const {db, clock, queue, log, secrets} = server.parts;
  t.after(async () => {
    await db.query(`DELETE FROM tasks WHERE kind = 'send mail'`);
    smtp.close();
  });
  const settings = {
    smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}${urlOptions}`,
    mailFrom: 'exchange@example.com',
  };
  const mail = createMail({
    db,
    clock,
    queue,
    secrets,
    log,
    settings,
    jobs: {every() {}},
  });
  return (...letters) =>
    mail.queue(
      db,
      letters.map(given => ({
        subject: 'Hello',
        text: 'Hello',
        ...(given.to ? given : {to: given}),
      })),
    );
}
