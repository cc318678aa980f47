import {createPublicKey, randomBytes, verify} from 'node:crypto';
import {MINUTE_MS} from '@exchange/core/durations';
import {approvalText} from '@exchange/core/withdrawals';
import {invalid, unconfirmed} from '../platform/errors.js';

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;
const LEAST_KEY_BITS = 2048;

function readKey(base64) {
  try {
    const der = Buffer.from(base64, 'base64');
    const key = createPublicKey({key: der, format: 'der', type: 'spki'});
    const isStrong = key.asymmetricKeyDetails.modulusLength >= LEAST_KEY_BITS;
    return key.asymmetricKeyType === 'rsa' && isStrong ? key : undefined;
  } catch {
    return undefined;
  }
}

/** The public halves of phones' biometric keys. Each belongs to one sign-in, and ends with it. */
export function createBiometricKeys({db, clock}) {
  async function enrol(tx, sessionId, publicKey) {
    if (!readKey(publicKey)) {
      const message = `The key must be base64 SPKI RSA, of ${LEAST_KEY_BITS} bits or more`;
      throw invalid(message, 'publicKey');
    }
    await tx.query(
      `INSERT INTO biometric_keys (session_id, public_key) VALUES ($1, $2)
       ON CONFLICT (session_id) DO UPDATE SET public_key = $2, challenge = NULL`,
      [sessionId, publicKey],
    );
  }

  const isEnrolled = async sessionId =>
    Boolean(
      await db.one('SELECT 1 FROM biometric_keys WHERE session_id = $1', [
        sessionId,
      ]),
    );

  async function newChallenge(sessionId) {
    const issued = await db.one(
      `UPDATE biometric_keys SET challenge = $2, challenge_expires_at = $3
       WHERE session_id = $1 RETURNING challenge`,
      [
        sessionId,
        randomBytes(32).toString('base64url'),
        new Date(clock.now() + CHALLENGE_LIFETIME_MS),
      ],
    );
    if (issued) return issued;
    const message =
      'Biometrics are not set up on this device. Use your password.';
    throw unconfirmed(message);
  }

  /** Whether the key signed this very withdrawal. Committing `tx` uses the challenge up. */
  async function approves(
    tx,
    sessionId,
    {challenge, signature, ...withdrawal},
  ) {
    const row = await tx.one(
      `UPDATE biometric_keys SET challenge = NULL
       WHERE session_id = $1 AND challenge = $2 AND challenge_expires_at > $3
       RETURNING public_key`,
      [sessionId, challenge, new Date(clock.now())],
    );
    if (!row) return false;
    const text = Buffer.from(approvalText(challenge, withdrawal));
    return verify(
      'sha256',
      text,
      readKey(row.publicKey),
      Buffer.from(signature, 'base64'),
    );
  }

  return {enrol, isEnrolled, newChallenge, approves};
}
