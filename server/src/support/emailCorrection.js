import {bodyOf} from '../accounts/fields.js';
import {USER} from '../accounts/schemas.js';
import {replies} from '../platform/schemas.js';

/** What customers may put right without writing in. It needs the ledger, which accounts cannot ask. */
export function addEmailCorrection(app, {accounts, ledger}) {
  app.post(
    '/me/email',
    {
      schema: {
        summary:
          'Correct an unconfirmed e-mail address, until the account has held funds',
        body: bodyOf('email', 'password'),
        response: replies(USER),
      },
    },
    ({user, body}) =>
      accounts.correctEmail(
        user.id,
        body,
        async tx => (await ledger.balancesOf(tx, user.id)).length > 0,
      ),
  );
}
