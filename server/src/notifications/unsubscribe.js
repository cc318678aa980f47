import {createHmac} from 'node:crypto';
import {invalid} from '../platform/errors.js';
import {isSameToken} from '../platform/isSameToken.js';
import {NO_CONTENT, object, replies, text} from '../platform/schemas.js';

const PATH = '/unsubscribe';
const PURPOSE = 'unsubscribe links';

const open = (summary, response) => ({
  config: {access: 'public'},
  schema: {summary, querystring: object({token: text(200)}), response},
});

const tokenOf = (userId, key) =>
  `${userId}.${createHmac('sha256', key).update(userId).digest('base64url')}`;

/** Adds the routes, and returns `linkFor(userId)`. A link is signed, so it needs no sign-in and never expires. */
export function setUpUnsubscribing(app, {db, settings, secrets, accounts}) {
  const keys = secrets.keyHistory(PURPOSE);

  function ownerOf(token) {
    const [userId] = token.split('.');
    if (keys.some(key => isSameToken(token, tokenOf(userId, key))))
      return userId;
    throw invalid(
      'This link is not complete. Open it again from the e-mail, or switch e-mails off in Settings.',
      'token',
    );
  }

  // Mail scanners open every link, so opening one changes nothing.
  app.get(
    PATH,
    open(
      'Go to the page that offers to unsubscribe',
      replies({type: 'null'}, 302),
    ),
    ({query: {token}}, reply) =>
      reply.redirect(`/app${PATH}?${new URLSearchParams({token})}`),
  );

  app.register(async scope => {
    // A mail program's one-click request (RFC 8058) is a form, which says nothing more.
    scope.addContentTypeParser('*', {parseAs: 'buffer'}, async () => undefined);
    scope.post(
      PATH,
      open('Switch off e-mails about alerts, orders and plans', NO_CONTENT),
      async ({query: {token}}, reply) => {
        const userId = ownerOf(token);
        await db.transaction(tx =>
          accounts.setPreferences(tx, userId, () => ({
            notifications: {email: false},
          })),
        );
        return reply.code(204).send();
      },
    );
  });

  return userId =>
    `${settings.publicUrl}${PATH}?token=${tokenOf(userId, keys.at(-1))}`;
}
