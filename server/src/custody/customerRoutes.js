import {CRYPTO_SYMBOLS} from '@exchange/core/assets';
import {approvedBody} from '../accounts/fields.js';
import {
  BOOLEAN,
  STRING,
  UUID,
  nullable,
  object,
  replies,
  text,
} from '../platform/schemas.js';

const ENROLMENT = replies(object({enrolled: BOOLEAN}));

export function addDepositRoutes(app, {pool}) {
  app.get(
    '/deposit-addresses/:asset',
    {
      config: {access: 'trader'},
      schema: {
        summary: 'Where to send this coin',
        params: object({asset: {enum: CRYPTO_SYMBOLS}}),
        response: replies(
          object({
            userId: UUID,
            asset: STRING,
            address: STRING,
            memo: nullable(STRING),
          }),
        ),
      },
    },
    ({user, params}) => pool.addressFor(user.id, params.asset),
  );
}

export function addBiometricRoutes(app, {accounts, biometricKeys}) {
  app.get(
    '/biometric-key',
    {
      schema: {
        summary: 'Whether this sign-in has a biometric key',
        response: ENROLMENT,
      },
    },
    async ({sessionId}) => ({
      enrolled: await biometricKeys.isEnrolled(sessionId),
    }),
  );

  app.put(
    '/biometric-key',
    {
      schema: {
        summary: 'Let this device’s biometric key confirm withdrawals',
        body: approvedBody({publicKey: text(1400)}),
        response: ENROLMENT,
      },
    },
    async request => {
      await accounts.withApproval(request, async (tx, user) => {
        await biometricKeys.enrol(
          tx,
          request.sessionId,
          request.body.publicKey,
        );
        await accounts.recordSecurityChange(tx, user, 'biometric_key_enrolled');
      });
      return {enrolled: true};
    },
  );

  app.post(
    '/biometric-key/challenge',
    {
      schema: {
        summary: 'A one-time challenge to sign with a withdrawal',
        response: replies(object({challenge: STRING})),
      },
    },
    ({sessionId}) => biometricKeys.newChallenge(sessionId),
  );
}
