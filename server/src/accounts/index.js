import {HOUR_MS} from '@exchange/core/durations';
import cookie from '@fastify/cookie';
import jwt from '@fastify/jwt';
import {guardRoutes} from './access.js';
import {createDeletion} from './deletion.js';
import {createEmailChanges} from './emailChanges.js';
import {createEmailLinks} from './emailLinks.js';
import {createPasswords, hashPassword} from './passwords.js';
import {addProfileRoutes} from './profileRoutes.js';
import {addConfirmationRoutes, addResetRoutes} from './recoveryRoutes.js';
import {createSessions} from './sessions.js';
import {addSignInRoutes} from './signInRoutes.js';
import {addStaffRoutes} from './staffRoutes.js';
import {createThrottle} from './throttle.js';
import {createTransport} from './transport.js';
import {createUsers} from './users.js';

const PRUNE_EVERY_MS = HOUR_MS;

export async function setUpAccounts(
  app,
  {settings, db, clock, jobs, bus, secrets, mail, tellUser, ledger, staff},
) {
  await app.register(cookie);
  await app.register(jwt, {
    secret: secrets.key('access tokens').toString('hex'),
    // Sessions judge expiry themselves, by the server's own clock.
    verify: {algorithms: ['HS256'], ignoreExpiration: true},
  });

  const throttle = createThrottle({db, clock, secrets});
  const passwords = await createPasswords({db, throttle});
  const users = createUsers({clock, tellUser});
  const sessions = createSessions({db, clock, bus, secrets, jwt: app.jwt});
  const emailLinks = createEmailLinks({db, clock, mail, settings});
  const emailChanges = createEmailChanges({
    ledger,
    db,
    mail,
    users,
    passwords,
    emailLinks,
    throttle,
  });
  const transport = createTransport({settings});
  const deletion = createDeletion({clock, sessions, emailLinks});

  guardRoutes(app, {staff, sessions, transport});
  addSignInRoutes(app, {
    db,
    users,
    passwords,
    sessions,
    emailLinks,
    transport,
    throttle,
  });
  addConfirmationRoutes(app, {db, users, emailLinks, throttle});
  addResetRoutes(app, {db, mail, passwords, sessions, emailLinks, throttle});
  addProfileRoutes(app, {
    db,
    users,
    passwords,
    sessions,
    emailChanges,
    deletion,
  });
  addStaffRoutes(app, {db, users, emailChanges});

  jobs.every('prune sign-ins', PRUNE_EVERY_MS, async () => {
    for (const expiring of [sessions, emailLinks, throttle])
      await expiring.prune();
  });

  return {
    checkPassword: passwords.check,
    onDeletion: deletion.onDeletion,
    onFreeze: users.onFreeze,
    setFrozen: users.setFrozen,
    setKycStatus: users.setKycStatus,
    setIdentityReviewed: users.setIdentityReviewed,
    endedAmong: sessions.endedAmong,

    async verifyToken(token) {
      const signIn = await sessions.authenticate(token);
      if (!signIn) return undefined;
      const {user, sessionId, expiresAtMs} = signIn;
      return {userId: user.id, sessionId, expiresAtMs};
    },

    createUser: async (tx, {password, ...details}) =>
      users.add(tx, {...details, passwordHash: await hashPassword(password)}),

    /** Resolves with the reply's body. Call it outside any transaction. */
    signIn: async (request, reply, user) =>
      transport.deliver(request, reply, await sessions.start(db, user.id)),
  };
}
