import {DAY_MS, HOUR_MS} from '@exchange/core/durations';
import nodemailer from 'nodemailer';
import {v7 as newId} from 'uuid';
import {prune} from './database/prune.js';
import {seal, unseal} from './sealing.js';

const SEND = 'send mail';
const LETTERS_AT_ONCE = 4;
const SMTP_TIMEOUTS = {connectionTimeout: 20_000, socketTimeout: 60_000};
const KEPT_MS = 7 * DAY_MS;

/** 530 and 5.7.x, such as "relaying denied", mean that our own set-up is wrong. */
const isUndeliverable = ({command, responseCode, response}) =>
  command === 'RCPT TO' &&
  responseCode >= 500 &&
  !/^(530|\d+[ -]5\.7\.)/.test(response);

/** Letters hold links and codes, which a copy of the database must not give away. */
const sealedText = (key, id, text) => seal(key, id, text).toString('base64');

function opened(keys, {id, generation, text, unsubscribeUrl, ...rest}) {
  const open = sealed =>
    sealed && generation !== null
      ? unseal(keys[generation], id, Buffer.from(sealed, 'base64')).toString()
      : sealed;
  return {...rest, id, text: open(text), unsubscribeUrl: open(unsubscribeUrl)};
}

/** RFC 8058. Unfolded, since some providers miss a link that starts on the next line. */
const oneClickHeaders = url => ({
  'List-Unsubscribe': {prepared: true, value: `<${url}>`},
  'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
});

function sendQueuedMail({queue, keys, settings, log}) {
  const smtp = nodemailer.createTransport({
    url: settings.smtpUrl,
    ...SMTP_TIMEOUTS,
  });

  async function send({key: id}, db) {
    const letter = await db.one(
      'SELECT id, recipient AS "to", subject, text, unsubscribe_url, generation FROM mail WHERE id = $1',
      [id],
    );
    if (!letter) return;
    const {to, subject, text, unsubscribeUrl} = opened(keys, letter);
    const headers = unsubscribeUrl ? oneClickHeaders(unsubscribeUrl) : {};
    await smtp
      .sendMail({from: settings.mailFrom, to, subject, text, headers})
      .catch(err => {
        if (!isUndeliverable(err)) throw err;
        log.warn({err, mailId: id}, 'Mail was not sent and is dropped');
      });
    await db.query('DELETE FROM mail WHERE id = $1', [id]);
  }

  queue.handle(SEND, send, {concurrency: LETTERS_AT_ONCE});
}

/**
 * Mail is queued in the transaction that causes it and sent afterwards, at least
 * once. Without an SMTP server it stays in the outbox, where the sandbox shows it.
 */
export function createMail({db, clock, jobs, queue, secrets, settings, log}) {
  const keys = secrets.keyHistory('mail');
  if (settings.smtpUrl) sendQueuedMail({queue, keys, settings, log});
  jobs.every('prune mail', HOUR_MS, () =>
    prune(db, 'mail', 'created_at < $1', [new Date(clock.now() - KEPT_MS)]),
  );

  return {
    /** Takes `{to, subject, text, unsubscribeUrl?}` or a list of them. */
    async queue(tx, given) {
      // A deleted account has no address.
      const letters = [given].flat().filter(({to}) => to);
      if (letters.length === 0) return;
      const ids = letters.map(() => newId());
      const sealed = part =>
        letters.map(({[part]: text}, at) =>
          text ? sealedText(keys.at(-1), ids[at], text) : null,
        );
      await tx.query(
        `INSERT INTO mail (id, recipient, subject, text, unsubscribe_url, generation, created_at)
         SELECT id, recipient, subject, text, unsubscribe_url, $6, $7
         FROM unnest($1::uuid[], $2::text[], $3::text[], $4::text[], $5::text[])
              AS letter (id, recipient, subject, text, unsubscribe_url)`,
        [
          ids,
          letters.map(({to}) => to),
          letters.map(({subject}) => subject),
          sealed('text'),
          sealed('unsubscribeUrl'),
          keys.length - 1,
          new Date(clock.now()),
        ],
      );
      if (settings.smtpUrl)
        await queue.add(
          tx,
          SEND,
          ids.map(key => ({key})),
        );
    },

    /** The unsent letters to any of these addresses, newest first, and one more than `limit`. */
    async unsentTo(addresses, {cursor = null, limit}) {
      const letters = await db.query(
        `SELECT id, recipient AS "to", subject, text, generation, created_at FROM mail
         WHERE recipient = ANY($1::text[]) AND ($2::uuid IS NULL OR id < $2) ORDER BY id DESC LIMIT $3`,
        [addresses, cursor, limit + 1],
      );
      return letters.map(letter => opened(keys, letter));
    },
  };
}
