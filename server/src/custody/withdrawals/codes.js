import {createHmac, randomInt} from 'node:crypto';
import {codeLetter} from '@exchange/core/events/withdrawals';
import {CODE_DIGITS, CODE_LIFETIME_MS} from '@exchange/core/withdrawals';
import {assertActive} from '../../accounts/users.js';
import {ApiError, conflict, unconfirmed} from '../../platform/errors.js';
import {changing, updateWithdrawal, withdrawalOf} from './rows.js';

const LAPSE = 'lapse withdrawal';
const MOST_WRONG_CODES = 5;
/** Each new request brings new guesses, so they are also counted over all of a user's. */
const MOST_WRONG_CODES_IN_ALL = 25;

const LAPSED = {reason: 'It was not confirmed in time.'};
const GUESSED = {reason: 'The wrong code was entered too many times.'};

/** The mailed code, which shows that whoever wants money sent somewhere new also has the mailbox. */
export function createCodes({db, clock, queue, secrets, mail, books}) {
  const secret = secrets.key('withdrawal codes');
  const digestOf = (id, code) =>
    createHmac('sha256', secret).update(`${id} ${code}`).digest('base64url');

  /** Whether the user has confirmed a withdrawal to this place before. */
  const isKnown = async (source, {userId, method, address, memo}) =>
    Boolean(
      await source.one(
        `SELECT id FROM withdrawals
         WHERE user_id = $1 AND address = $2 AND method = $3 AND memo IS NOT DISTINCT FROM $4
           AND confirmed_at IS NOT NULL LIMIT 1`,
        [userId, address, method, memo],
      ),
    );

  async function issue(tx, row, user) {
    const code = String(randomInt(10 ** (CODE_DIGITS - 1), 10 ** CODE_DIGITS));
    const withdrawal = withdrawalOf(row);
    await updateWithdrawal(tx, row.id, 'code_digest = $2', [
      digestOf(row.id, code),
    ]);
    await mail.queue(tx, {to: user.email, ...codeLetter(withdrawal, code)});
    await queue.add(tx, LAPSE, {
      key: row.id,
      dueAtMs: withdrawal.confirmBy.getTime(),
    });
  }

  async function assertMayGuess(tx, userId) {
    const {wrong} = await tx.one(
      `SELECT coalesce(sum(wrong_codes), 0)::int AS wrong FROM withdrawals
       WHERE user_id = $1 AND wrong_codes > 0 AND created_at > $2`,
      [userId, new Date(clock.now() - CODE_LIFETIME_MS)],
    );
    if (wrong < MOST_WRONG_CODES_IN_ALL) return;
    const message =
      'Too many wrong codes were entered. Cancel this withdrawal, and try again tomorrow.';
    throw new ApiError(429, 'rate_limited', message);
  }

  async function noteWrong(tx, {id}) {
    const row = await updateWithdrawal(tx, id, 'wrong_codes = wrong_codes + 1');
    return row.wrongCodes < MOST_WRONG_CODES
      ? row
      : books.reject(tx, row, GUESSED);
  }

  function wrongCode({wrongCodes}) {
    const left = MOST_WRONG_CODES - wrongCodes;
    const rest =
      left === 0
        ? 'The withdrawal is rejected, and the money is back in your balance.'
        : `You have ${left} more ${left === 1 ? 'try' : 'tries'}.`;
    return unconfirmed(`That code is not right. ${rest}`, 'code');
  }

  /** Safe to repeat. A wrong guess is refused only after the commit that counts it. */
  async function confirm(which, code) {
    const {row, isWrong} = await changing(
      db,
      which,
      async (tx, found, user) => {
        if (found.status !== 'requested') return {row: found};
        if (clock.now() >= withdrawalOf(found).confirmBy)
          return {row: await books.reject(tx, found, LAPSED)};
        assertActive(user);
        await assertMayGuess(tx, user.id);
        return digestOf(found.id, code) === found.codeDigest
          ? {row: await books.confirm(tx, found)}
          : {row: await noteWrong(tx, found), isWrong: true};
      },
    );
    if (isWrong) throw wrongCode(row);
    if (row.status !== 'rejected') return row;
    throw conflict(
      'already_decided',
      `This withdrawal has ended. ${row.rejectReason}`,
    );
  }

  queue.handle(LAPSE, ({key: id}, background) =>
    changing(background, {id}, async (tx, row) => {
      if (row.status === 'requested') await books.reject(tx, row, LAPSED);
    }),
  );

  return {isKnown, issue, confirm};
}
