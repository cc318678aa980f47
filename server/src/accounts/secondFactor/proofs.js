import {createHash} from 'node:crypto';
import {DAY_MS, MINUTE_MS} from '@exchange/core/durations';
import {readSecondFactorCode} from '@exchange/core/secondFactor';
import {ApiError} from '../../platform/errors.js';
import {placeOf, recoveryCodesOf, stepOf} from './codes.js';

const MOST_GUESSES = 10;
// Three codes in a million are right at any moment, so the short limit alone would yield within a year.
const MOST_GUESSES_A_DAY = 30;
const REPEATABLE_MS = 15 * MINUTE_MS;

const codeRequired = message =>
  new ApiError(403, 'code_required', message, 'code');

const missing = () => codeRequired(readSecondFactorCode('').error);

/** Names a request by its route and Idempotency-Key. One without a key cannot be repeated. */
export const repeatKeyOf = ({routeOptions, headers}) =>
  headers['idempotency-key'] &&
  `${routeOptions.url} ${headers['idempotency-key']}`;

/**
 * A code is checked before a transaction, where a wrong guess stays counted, and spent
 * inside it, so that a request that fails for another reason uses none up.
 */
export function createProofs({db, clock, throttle, store, securityChanges}) {
  const isRepeat = (factor, {request}) =>
    Boolean(request) &&
    request === factor.lastRequest &&
    clock.now() - factor.lastUsedAt <= REPEATABLE_MS;

  /** What using this code changes in the factor. Throws unless it is right and unused. */
  function useOf(factor, {digits, recoveryCode}) {
    if (digits) {
      const step = stepOf(factor.secret, digits, clock.now());
      if (step > factor.lastStep) return {lastStep: step};
      throw codeRequired(
        step === undefined
          ? 'That code is not right. Check that your phone’s clock is set automatically.'
          : 'That code has been used. Wait for the next one.',
      );
    }
    const place = placeOf(factor.seed, recoveryCode);
    if (place < 0) throw codeRequired('That recovery code is not right.');
    if (factor.usedRecoveryCodes.includes(place))
      throw codeRequired('That recovery code has been used. Take another.');
    return {usedRecoveryCodes: [...factor.usedRecoveryCodes, place]};
  }

  /** Recovery codes are counted apart, so that a thief's guesses of digits leave the owner a way in. */
  const limitsOf = (userId, {digits}) =>
    digits
      ? [
          [`codes of ${userId}`, MOST_GUESSES],
          [`codes of ${userId} today`, MOST_GUESSES_A_DAY, DAY_MS],
        ]
      : [[`recovery codes of ${userId}`, MOST_GUESSES]];

  async function guess(factor, typed, repeatKey) {
    const {error, ...code} = readSecondFactorCode(typed ?? '');
    if (error) throw missing();
    const request =
      repeatKey &&
      createHash('sha256')
        .update(JSON.stringify([repeatKey, code]))
        .digest('base64url');
    const proof = {...code, request};
    const limits = limitsOf(factor.userId, code);
    for (const limit of limits) await throttle.count(...limit);
    if (isRepeat(factor, proof)) return proof;
    useOf(factor, proof);
    await throttle.forgive(limits.map(([subject]) => subject));
    return proof;
  }

  /** Resolves with the proof to `spend`; or with nothing, if the user has no second factor. */
  async function check(userId, typed, repeatKey) {
    const factor = await store.find(db, userId);
    return factor?.confirmedAt ? guess(factor, typed, repeatKey) : undefined;
  }

  /** Resolves with the factor as this proof leaves it, and whether the proof `isRepeat`. */
  async function use(tx, factor, proof) {
    if (isRepeat(factor, proof)) return {factor, isRepeat: true};
    const used = {
      ...factor,
      ...useOf(factor, proof),
      lastRequest: proof.request ?? null,
      lastUsedAt: new Date(clock.now()),
    };
    await store.save(tx, used);
    return {factor: used, isRepeat: false};
  }

  /** Like `use`, for a `user` whose row is held. It gives `{}` if they have no second factor. */
  async function spend(tx, user, proof) {
    if (!user.hasSecondFactor) return {};
    if (!proof) throw missing();
    const spent = await use(tx, await store.lock(tx, user.id), proof);
    if (proof.recoveryCode && !spent.isRepeat) {
      await securityChanges.record(tx, user, 'recovery_code_used', {
        left: recoveryCodesLeft(spent.factor),
      });
    }
    return spent;
  }

  return {guess, use, check, spend};
}

export const recoveryCodesLeft = ({seed, usedRecoveryCodes}) =>
  recoveryCodesOf(seed).length - usedRecoveryCodes.length;
