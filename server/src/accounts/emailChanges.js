import {conflict, notFound, wrongPassword} from '../platform/errors.js';
import {emailOf} from './fields.js';
import {assertActive, lockUser} from './users.js';

const MOST_CORRECTIONS = 5;

function explainTaken(error) {
  if (error.constraint !== 'users_email_key') throw error;
  throw conflict('email_taken', 'Another account has this address.', 'email');
}

export function createEmailChanges({
  db,
  mail,
  ledger,
  users,
  passwords,
  emailLinks,
  throttle,
}) {
  /** Resolves with the user. An address that is not `confirmed` gets a link. */
  async function change(tx, id, {email, confirmed}) {
    const before = await lockUser(tx, id);
    if (!before || before.deletedAt) throw notFound('user');
    if (email === before.email)
      return users.setEmail(tx, id, email, confirmed || before.emailConfirmed);

    const user = await users
      .setEmail(tx, id, email, confirmed)
      .catch(explainTaken);
    await emailLinks.voidAll(tx, id);
    if (!confirmed) await emailLinks.send(tx, user, 'confirm-email');
    // An address that was never confirmed may be a stranger's.
    if (before.emailConfirmed) {
      await mail.queue(tx, {
        to: before.email,
        subject: 'Your e-mail address was changed',
        text: 'Our staff have moved your account to another e-mail address. If you did not ask for that, contact support at once.',
      });
    }
    return user;
  }

  const hasHeldFunds = async (tx, id) =>
    (await ledger.balancesOf(tx, id)).length > 0;

  /**
   * A customer's own fix for a mistyped address. Once there have been funds, a
   * stolen password could use it to get the codes that confirm withdrawals.
   */
  async function correct(id, body) {
    const email = await emailOf(db, body);
    if (!(await passwords.check(id, body.password)))
      throw wrongPassword('password');
    await throttle.count(`address corrected by ${id}`, MOST_CORRECTIONS);
    return db.transaction(async tx => {
      const user = await lockUser(tx, id);
      assertActive(user);
      if (
        email !== user.email &&
        (user.emailConfirmed || (await hasHeldFunds(tx, id)))
      ) {
        const why = user.emailConfirmed
          ? 'your address is confirmed'
          : 'your account has held funds';
        throw conflict(
          'email_locked',
          `Since ${why}, only our staff can change the address. Send us a message under Support.`,
        );
      }
      return change(tx, id, {email, confirmed: false});
    });
  }

  return {change, correct};
}
