import {randomUUID} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';
import {networkOf} from '../platform/http/network.js';
import {limitWork} from '../platform/workLimit.js';
import {USER_COLUMNS} from './users.js';

const MOST_GUESSES = 10;
// Higher, so that guesses from one network address cannot lock the owner out.
const MOST_GUESSES_FROM_ANYWHERE = 50;
// Over all accounts. A whole office or mobile network may share one address.
const MOST_FAILURES_FROM_A_NETWORK = 200;

/** OWASP's first choice of costs for Argon2id, the library's default variant. */
const COSTS = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

// Keyboards differ in how they compose an accented letter.
const composed = password => password.normalize('NFKC');

export const hashPassword = password => hash(composed(password), COSTS);

export async function createPasswords({db, throttle, knownDevices}) {
  // Checked when there is no account, so that the answer takes just as long.
  const decoy = await hashPassword(randomUUID());
  const turns = new Map();
  // Each has its own share of the threads that hash, so a rush of sign-ups delays no sign-in.
  const hashing = limitWork({atOnce: 2, waiting: 256});
  const checking = limitWork({atOnce: 4, waiting: 512});

  /**
   * A guess is counted before it is checked and forgiven if right. Taking turns
   * keeps a burst of right passwords from reaching the limit meanwhile.
   */
  function inTurn(name, work) {
    const turn = (turns.get(name) ?? Promise.resolve())
      .then(work, work)
      .finally(() => {
        if (turns.get(name) === turn) turns.delete(name);
      });
    turns.set(name, turn);
    return turn;
  }

  /** Resolves with the account's `{id, passwordHash}` if the password is its own. */
  async function tryGuess({column, value, password, limits}) {
    for (const [subject, most] of Object.entries(limits)) {
      await throttle.count(subject, most);
    }
    const account = await db.one(
      `SELECT id, password_hash FROM users WHERE ${column} = $1`,
      [value],
    );
    if (!(await verify(account?.passwordHash ?? decoy, composed(password))))
      return undefined;
    await throttle.forgive(Object.keys(limits));
    return account;
  }

  const guess = (details, request) =>
    inTurn(details.value, () => checking.run(request, () => tryGuess(details)));

  const signInLimits = (email, network) => ({
    [`sign-in from ${network} as ${email}`]: MOST_GUESSES,
    [`sign-in as ${email}`]: MOST_GUESSES_FROM_ANYWHERE,
  });

  async function identify(request, {email, password, device}) {
    const within = limits =>
      guess({column: 'email', value: email, password, limits}, request);
    // A device that has signed in before has its own count, so strangers cannot lock it out.
    if (await knownDevices.has(db, email, device))
      return within({[`sign-in on ${device.key} as ${email}`]: MOST_GUESSES});

    const network = networkOf(request);
    const failures = `failed sign-ins from ${network}`;
    await throttle.assertBelow(failures, MOST_FAILURES_FROM_A_NETWORK);
    const account = await within(signInLimits(email, network));
    if (!account) await throttle.add(db, failures);
    return account;
  }

  return {
    hash: (request, password) =>
      hashing.run(request, () => hashPassword(password)),

    identify,

    /** Like `identify`, for a user who is signed in. */
    check(userId, password) {
      const limits = {[`password of ${userId}`]: MOST_GUESSES};
      return guess({column: 'id', value: userId, password, limits});
    },

    /**
     * The user, if that is still their password. It holds them until commit, so that
     * a reset cannot miss a sign-in under way.
     */
    findIfCurrent(tx, {id, passwordHash}) {
      tx.takeTurn(id);
      return tx.one(
        `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE`,
        [id, passwordHash],
      );
    },

    replace: (tx, userId, passwordHash) =>
      tx.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
        userId,
        passwordHash,
      ]),

    forgiveGuesses: (email, network) =>
      throttle.forgive(Object.keys(signInLimits(email, network))),
  };
}
