import {wrongPassword} from '../platform/errors.js';
import {repeatKeyOf} from './secondFactor/proofs.js';
import {lockUser} from './users.js';

/**
 * Runs a signed-in user's change, `work(tx, user)`, under their lock, once the
 * request's body has shown that it is they who ask.
 */
export function createApprovals({db, passwords, secondFactor}) {
  async function accountOf({user, body}) {
    const account = await passwords.check(user.id, body.password);
    if (!account) throw wrongPassword('password');
    return account;
  }

  const locked = (account, work) =>
    db.transaction(async tx => {
      const user = await lockUser(tx, account.id);
      // A reset may have landed since the password was checked.
      if (!(await passwords.findIfCurrent(tx, account)))
        throw wrongPassword('password');
      return work(tx, user);
    });

  return {
    byPassword: async (request, work) => locked(await accountOf(request), work),

    /** Needs the `code` too, if the second factor is on. `work` also gets what spending it gave. */
    async inFull(request, work) {
      const account = await accountOf(request);
      const proof = await secondFactor.check(
        account.id,
        request.body.code,
        repeatKeyOf(request),
      );
      return locked(account, async (tx, user) =>
        work(tx, user, await secondFactor.spend(tx, user, proof)),
      );
    },
  };
}
