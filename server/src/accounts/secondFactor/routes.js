import {OPTIONAL_IDEMPOTENCY_HEADERS} from '../../platform/idempotency.js';
import {
  BOOLEAN,
  INTEGER,
  STRING,
  listOf,
  object,
  replies,
} from '../../platform/schemas.js';
import {approvedBody, bodyOf} from '../fields.js';
import {USER} from '../schemas.js';

const RECOVERY_CODES = replies(object({recoveryCodes: listOf(STRING)}));

export function addSecondFactorRoutes(app, {secondFactor, approvals}) {
  app.get(
    '/me/second-factor',
    {
      schema: {
        summary:
          'Whether the second factor is on, and its unused recovery codes',
        response: replies(object({isOn: BOOLEAN, recoveryCodesLeft: INTEGER})),
      },
    },
    ({user}) => secondFactor.statusOf(user.id),
  );

  app.post(
    '/me/second-factor',
    {
      schema: {
        summary: 'Get a secret for an authenticator app',
        body: bodyOf('password'),
        response: replies(object({secret: STRING, uri: STRING})),
      },
    },
    request =>
      approvals.byPassword(request, (tx, user) =>
        secondFactor.begin(tx, user, request.sessionId),
      ),
  );

  app.post(
    '/me/second-factor/confirm',
    {
      schema: {
        summary: 'Turn the second factor on with the app’s first code',
        body: bodyOf('code'),
        response: RECOVERY_CODES,
      },
    },
    secondFactor.confirm,
  );

  app.delete(
    '/me/second-factor',
    {
      schema: {
        summary: 'Turn the second factor off',
        body: approvedBody(),
        response: replies(USER),
      },
    },
    request =>
      approvals.inFull(request, (tx, user) =>
        secondFactor.turnOff(tx, user, 'second_factor_off'),
      ),
  );

  app.post(
    '/me/recovery-codes',
    {
      schema: {
        summary: 'Replace the recovery codes',
        headers: OPTIONAL_IDEMPOTENCY_HEADERS,
        body: approvedBody(),
        response: RECOVERY_CODES,
      },
    },
    request => approvals.inFull(request, secondFactor.renewRecoveryCodes),
  );
}
