import {DAY_MS, HOUR_MS, MINUTE_MS} from '@exchange/core/durations';
import nodemailer from 'nodemailer';
import {v7 as newId} from 'uuid';

const SEND_EVERY_MS = 1000;
const RETRY_AFTER_MS = 5 * MINUTE_MS;
// A silent mail server must be given up on well before another process may claim the letter.
const SMTP_TIMEOUTS = {connectionTimeout: 20_000, socketTimeout: 60_000};
const PRUNE_EVERY_MS = HOUR_MS;
const KEPT_MS = 7 * DAY_MS;

/** The mail server works, and objects to this letter only. */
const isAboutLetter = ({command}) => ['RCPT TO', 'DATA'].includes(command);

/** 530 and 5.7.x, such as "relaying denied", mean that our own set-up is wrong. */
const isUndeliverable = ({command, responseCode, response}) =>
  command === 'RCPT TO' &&
  responseCode >= 500 &&
  !/^(530|\d+[ -]5\.7\.)/.test(response);

/**
 * Mail is queued in the transaction that causes it and sent afterwards, at least
 * once. Without an SMTP server it stays in the queue, where the sandbox shows it.
 */
export function createMail({db, clock, jobs, settings, log}) {
  const fromNow = ms => new Date(clock.now() + ms);

  /** Putting off the next try is also what keeps other servers away from it. */
  const claim = () =>
    db.one(
      `UPDATE mail SET due_at = $2 WHERE id = (
         SELECT id FROM mail WHERE due_at <= $1 ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED)
       RETURNING *`,
      [fromNow(0), fromNow(RETRY_AFTER_MS)],
    );

  const remove = id => db.query('DELETE FROM mail WHERE id = $1', [id]);

  async function noteFailure(id, err) {
    const isFinal = isUndeliverable(err);
    const fate = isFinal ? 'is dropped' : 'will be tried again';
    log.warn({err, mailId: id}, `Mail was not sent and ${fate}`);
    if (isFinal) await remove(id);
  }

  async function sendDue(smtp) {
    for (let letter = await claim(); letter; letter = await claim()) {
      const {id, recipient: to, subject, text} = letter;
      try {
        await smtp.sendMail({from: settings.mailFrom, to, subject, text});
      } catch (err) {
        await noteFailure(id, err);
        if (isAboutLetter(err)) continue;
        return;
      }
      await remove(id);
    }
  }

  if (settings.smtpUrl) {
    const smtp = nodemailer.createTransport({
      url: settings.smtpUrl,
      ...SMTP_TIMEOUTS,
    });
    jobs.every('send mail', SEND_EVERY_MS, () => sendDue(smtp));
  }
  jobs.every('prune mail', PRUNE_EVERY_MS, () =>
    db.query('DELETE FROM mail WHERE created_at < $1', [fromNow(-KEPT_MS)]),
  );

  async function queue(tx, {to, subject, text}) {
    // A deleted account has no address.
    if (!to) return;
    await tx.query(
      'INSERT INTO mail (id, recipient, subject, text, due_at, created_at) VALUES ($1, $2, $3, $4, $5, $5)',
      [newId(), to, subject, text, fromNow(0)],
    );
  }

  return {queue};
}
