import {MINUTE_MS} from '@exchange/core/durations';
import {inGroups} from '@exchange/core/secondFactor';
import {conflict, forbidden, notFound} from '../../platform/errors.js';
import {lockUser} from '../users.js';
import {newSecret, newSeed, recoveryCodesOf, uriOf} from './codes.js';
import {createProofs, recoveryCodesLeft} from './proofs.js';
import {SET_UP_WITHIN_MS, createFactorStore} from './store.js';

export const UNDO = 'undo-second-factor';

/** How long the sign-in that turned it on can confirm again, to get recovery codes that it missed. */
const CONFIRMABLE_AGAIN_MS = 15 * MINUTE_MS;

const alreadyOn = () =>
  conflict('already_on', 'Two-step verification is already on.');
const notOn = () => conflict('not_on', 'Two-step verification is off.');

function assertReachable({emailConfirmed}) {
  if (emailConfirmed) return;
  throw forbidden({
    code: 'email_unconfirmed',
    message:
      'The e-mail address must be confirmed first. It gets the link that undoes two-step verification.',
  });
}

const shown = ({seed}) => ({
  recoveryCodes: recoveryCodesOf(seed).map(code => inGroups(code, '-')),
});

/** The authenticator and its recovery codes. A `user` here is a row that `tx` has locked. */
export function createSecondFactor({
  settings,
  db,
  clock,
  secrets,
  throttle,
  users,
  emailLinks,
  securityChanges,
}) {
  const store = createFactorStore({db, clock, secrets});
  const proofs = createProofs({db, clock, throttle, store, securityChanges});

  async function begin(tx, user, sessionId) {
    assertReachable(user);
    if (user.hasSecondFactor) throw alreadyOn();
    const secret = newSecret();
    await store.begin(
      tx,
      {userId: user.id, secret, seed: newSeed()},
      sessionId,
    );
    const issuer = new URL(settings.publicUrl).hostname;
    return {secret, uri: uriOf({secret, issuer, label: user.email})};
  }

  function confirmable(factor, sessionId) {
    const isOwn = factor?.begunBy === sessionId;
    if (factor?.confirmedAt) {
      const isFresh = clock.now() - factor.confirmedAt <= CONFIRMABLE_AGAIN_MS;
      if (!isOwn || !isFresh) throw alreadyOn();
    } else if (!isOwn || clock.now() - factor.begunAt > SET_UP_WITHIN_MS) {
      throw conflict('not_begun', 'This set-up has ended. Start it again.');
    }
    return factor;
  }

  async function confirm({user: {id}, sessionId, body}) {
    const begun = confirmable(await store.find(db, id), sessionId);
    const proof = await proofs.guess(
      begun,
      body.code,
      `set-up by ${sessionId}`,
    );
    return db.transaction(async tx => {
      const user = await lockUser(tx, id);
      assertReachable(user);
      const locked = confirmable(await store.lock(tx, id), sessionId);
      const {factor} = await proofs.use(tx, locked, proof);
      if (factor.confirmedAt) return shown(factor);
      await store.save(tx, {...factor, confirmedAt: new Date(clock.now())});
      await users.setSecondFactor(tx, id, true);
      await securityChanges.record(tx, user, 'second_factor_on', {
        link: await emailLinks.issue(tx, id, UNDO),
      });
      return shown(factor);
    });
  }

  async function renewRecoveryCodes(tx, user, {factor, isRepeat}) {
    if (!factor) throw notOn();
    if (isRepeat) return shown(factor);
    const renewed = {...factor, seed: newSeed(), usedRecoveryCodes: []};
    await store.save(tx, renewed);
    await securityChanges.record(tx, user, 'recovery_codes_renewed');
    return shown(renewed);
  }

  /** `kind` is the security change that this counts as. */
  async function turnOff(tx, user, kind) {
    await store.remove(tx, user.id);
    if (user.hasSecondFactor) await securityChanges.record(tx, user, kind);
    return users.setSecondFactor(tx, user.id, false);
  }

  /** Staff cannot turn it off themselves, so whoever fools them still needs the mailbox. */
  async function sendUndoLink(tx, userId) {
    const user = await lockUser(tx, userId);
    if (!user || user.deletedAt) throw notFound('user');
    if (!user.hasSecondFactor) throw notOn();
    assertReachable(user);
    await emailLinks.send(tx, user, UNDO);
  }

  async function statusOf(userId) {
    const factor = await store.find(db, userId);
    const isOn = Boolean(factor?.confirmedAt);
    return {isOn, recoveryCodesLeft: isOn ? recoveryCodesLeft(factor) : 0};
  }

  return {
    begin,
    confirm,
    renewRecoveryCodes,
    turnOff,
    sendUndoLink,
    statusOf,
    check: proofs.check,
    spend: proofs.spend,
    erase: store.remove,
    reseal: store.reseal,
    prune: store.prune,
  };
}
