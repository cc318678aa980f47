import {NOTIFICATION_TYPES} from '@exchange/core/accounts';
import {CRYPTO_SYMBOLS, CURRENCIES} from '@exchange/core/assets';
import {wrongPassword} from '../platform/errors.js';
import {BOOLEAN} from '../platform/schemas.js';
import {bodyOf} from './fields.js';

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

export function addProfileRoutes(app, {db}, {users, passwords, deletion}) {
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
        throw wrongPassword('password');
      }
      await db.transaction(tx => deletion.deleteAccount(tx, user.id));
      return reply.code(204).send();
    },
  );
}
