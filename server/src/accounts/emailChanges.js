import {conflict, notFound} from '../platform/errors.js';
import {emailOf} from './fields.js';
import {assertActive, findUserByEmail, lockUser, userOf} from './users.js';

const MOST_REQUESTS = 10;
const CONFIRM = 'confirm-email';
const CHANGE = 'change-email';

const taken = () =>
  conflict('email_taken', 'Another account has this address.', 'email');

function explainTaken(error) {
  throw error.constraint === 'users_email_key' ? taken() : error;
}

/**
 * A confirmed address changes in three steps: the user asks, the old address allows it,
 * and the new one confirms. Until the last, the old one stays, so a typing slip costs nothing.
 */
export function createEmailChanges({
  db,
  ledger,
  users,
  approvals,
  emailLinks,
  throttle,
  securityChanges,
}) {
  /** Resolves with the user. An address that is not `confirmed` gets a link. */
  async function replace(tx, id, {email, confirmed}) {
    const user = await users
      .setEmail(tx, id, email, confirmed)
      .catch(explainTaken);
    await emailLinks.voidAll(tx, id);
    if (!confirmed) await emailLinks.send(tx, user, CONFIRM);
    return user;
  }

  async function setByStaff(tx, id, {email, confirmed}) {
    const before = await lockUser(tx, id);
    if (!before || before.deletedAt) throw notFound('user');
    if (email === before.email)
      return users.setEmail(tx, id, email, confirmed || before.emailConfirmed);
    await securityChanges.record(tx, before, 'email_changed_by_staff');
    return replace(tx, id, {email, confirmed});
  }

  /** Once there have been funds, a stolen password could use this to get the codes that confirm withdrawals. */
  async function correct(tx, user, email) {
    if ((await ledger.balancesOf(tx, user.id)).length > 0) {
      throw conflict(
        'email_locked',
        'Since your account has held funds, only our staff can change the address. Send us a message under Support.',
      );
    }
    return replace(tx, user.id, {email, confirmed: false});
  }

  async function ask(request) {
    const email = await emailOf(db, request.body);
    await throttle.count(
      `address changed by ${request.user.id}`,
      MOST_REQUESTS,
    );
    return approvals.inFull(request, async (tx, user, {isRepeat}) => {
      assertActive(user);
      if (isRepeat || email === user.email) return userOf(user);
      if (!user.emailConfirmed) return correct(tx, user, email);
      if (await findUserByEmail(tx, email)) throw taken();
      await emailLinks.voidAddressChanges(tx, user.id);
      await emailLinks.send(tx, user, CHANGE, email);
      return userOf(user);
    });
  }

  const withOwnLink = (purpose, work) => (userId, token) =>
    db.transaction(async tx => {
      const user = await lockUser(tx, userId);
      const link = await emailLinks.find(tx, token, purpose);
      if (link.userId !== userId) {
        throw conflict(
          'wrong_account',
          `This link is for another account, and you are signed in as ${user.email}. Sign in with the account that it was sent for.`,
        );
      }
      const redeem = () => emailLinks.redeem(tx, userId, token, purpose);
      return work(tx, user, {...link, redeem});
    });

  const allow = withOwnLink(CHANGE, async (tx, user, link) => {
    const {newEmail, isUsed, hasExpired} = link;
    if (isUsed && !hasExpired) return {newEmail};
    assertActive(user);
    await link.redeem();
    await emailLinks.send(
      tx,
      {id: user.id, email: newEmail},
      CONFIRM,
      newEmail,
    );
    return {newEmail};
  });

  const confirm = withOwnLink(CONFIRM, async (tx, user, {newEmail, redeem}) => {
    if (!newEmail || newEmail === user.email) {
      if (!user.emailConfirmed) await redeem();
      return users.confirmEmail(tx, user.id);
    }
    assertActive(user);
    await redeem();
    await securityChanges.record(tx, user, 'email_changed', {email: newEmail});
    await emailLinks.voidAll(tx, user.id, {butSentTo: newEmail});
    return users.setEmail(tx, user.id, newEmail, true).catch(explainTaken);
  });

  return {setByStaff, ask, allow, confirm};
}
