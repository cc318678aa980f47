import {NOTIFICATION_TYPES} from '@exchange/core/accounts';
import {CRYPTO_SYMBOLS, CURRENCIES} from '@exchange/core/assets';
import {ApiError} from '../platform/errors.js';
import {ID_PARAMS} from '../platform/paging.js';
import {object} from '../platform/schemas.js';
import {deleteAccount} from './deletion.js';
import {bodyOf} from './fields.js';

const BOOLEAN = {type: 'boolean'};

const PREFERENCES = {
  type: 'object',
  properties: {
    displayCurrency: {enum: CURRENCIES},
    favourites: {type: 'array', items: {enum: CRYPTO_SYMBOLS}},
    notifications: {
      type: 'object',
      properties: Object.fromEntries(
        NOTIFICATION_TYPES.map(type => [type, BOOLEAN]),
      ),
    },
  },
};

export function addProfileRoutes(
  app,
  {db, clock},
  {users, passwords, sessions},
) {
  app.get('/me', {schema: {summary: 'The signed-in user'}}, ({user}) => user);

  app.patch(
    '/me',
    {schema: {summary: 'Change preferences', body: PREFERENCES}},
    ({user, body}) =>
      db.transaction(tx => users.setPreferences(tx, user.id, body)),
  );

  app.delete(
    '/me',
    {schema: {summary: 'Delete an empty account', body: bodyOf('password')}},
    async ({user, body}, reply) => {
      if (!(await passwords.check(user.id, body.password))) {
        throw new ApiError(
          403,
          'confirmation_failed',
          'That password is not right',
          'password',
        );
      }
      await db.transaction(tx =>
        deleteAccount(tx, {
          userId: user.id,
          sessions,
          at: new Date(clock.now()),
        }),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/ops/users/:id/freeze',
    {
      config: {access: 'ops'},
      schema: {
        summary: 'Freeze or unfreeze an account',
        params: ID_PARAMS,
        body: object({frozen: BOOLEAN}),
      },
    },
    async ({params, body}) => {
      const user = await db.transaction(tx =>
        users.setFrozen(tx, params.id, body.frozen),
      );
      if (!user) throw new ApiError(404, 'not_found', 'There is no such user.');
      return user;
    },
  );
}
