import {notFound} from '../platform/errors.js';
import {ID_PARAMS} from '../platform/paging.js';
import {BOOLEAN, NO_CONTENT, object, replies} from '../platform/schemas.js';
import {forOperator, forSupport} from '../platform/staffRoute.js';
import {TEXT, emailOf} from './fields.js';
import {USER} from './schemas.js';

export function addStaffRoutes(app, {db, users, emailChanges, secondFactor}) {
  app.post(
    '/ops/users/:id/email',
    forOperator('Set or confirm an account’s e-mail address', {
      params: ID_PARAMS,
      body: object({email: TEXT}, {confirmed: {...BOOLEAN, default: false}}),
      response: replies(USER),
    }),
    ({params, body}) =>
      db.transaction(async tx =>
        emailChanges.setByStaff(tx, params.id, {
          ...body,
          email: await emailOf(tx, body),
        }),
      ),
  );

  app.post(
    '/ops/users/:id/second-factor-link',
    forOperator(
      'Mail the account’s address a link that turns its second factor off',
      {
        params: ID_PARAMS,
        response: NO_CONTENT,
      },
    ),
    async ({params}, reply) => {
      await db.transaction(tx => secondFactor.sendUndoLink(tx, params.id));
      return reply.code(204).send();
    },
  );

  app.post(
    '/ops/users/:id/freeze',
    forSupport('Freeze or unfreeze an account', {
      params: ID_PARAMS,
      body: object({frozen: BOOLEAN}),
      response: replies(USER),
    }),
    async ({params, body}) => {
      const user = await db.transaction(tx =>
        users.setFrozen(tx, params.id, body.frozen),
      );
      if (!user) throw notFound('user');
      return user;
    },
  );
}
