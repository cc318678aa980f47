import {HOUR_MS} from '@exchange/core/durations';
import cookie from '@fastify/cookie';
import jwt from '@fastify/jwt';
import {guardRoutes} from './access.js';
import {createDeletion} from './deletion.js';
import {createEmailLinks} from './emailLinks.js';
import {createPasswords, hashPassword} from './passwords.js';
import {addProfileRoutes} from './profileRoutes.js';
import {addRecoveryRoutes} from './recoveryRoutes.js';
import {createSessions} from './sessions.js';
import {addSignInRoutes} from './signInRoutes.js';
import {addStaffRoutes} from './staffRoutes.js';
import {createThrottle} from './throttle.js';
import {createTransport} from './transport.js';
import {createUsers} from './users.js';

const PRUNE_EVERY_MS = HOUR_MS;

export async function setUpAccounts(app, parts) {
  await app.register(cookie);
  await app.register(jwt, {
    secret: parts.secrets.key('access tokens').toString('hex'),
    // Sessions judge expiry themselves, by the server's own clock.
    verify: {algorithms: ['HS256'], ignoreExpiration: true},
  });

  const throttle = createThrottle(parts);
  const passwords = await createPasswords(parts, throttle);
  const users = createUsers(parts);
  const sessions = createSessions(parts, app.jwt);
  const emailLinks = createEmailLinks(parts);
  const transport = createTransport(parts);
  const deletion = createDeletion({clock: parts.clock, sessions, emailLinks});
  const services = {
    deletion,
    throttle,
    passwords,
    users,
    sessions,
    emailLinks,
    transport,
  };

  guardRoutes(app, parts, services);
  addSignInRoutes(app, parts, services);
  addRecoveryRoutes(app, parts, services);
  addProfileRoutes(app, parts, services);
  addStaffRoutes(app, parts, services);

  parts.jobs.every('prune sign-ins', PRUNE_EVERY_MS, async () => {
    for (const expiring of [sessions, emailLinks, throttle])
      await expiring.prune();
  });

  return {
    checkPassword: passwords.check,
    onDeletion: deletion.onDeletion,
    onFreeze: users.onFreeze,
    setFrozen: users.setFrozen,
    setKycStatus: users.setKycStatus,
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
      transport.deliver(
        request,
        reply,
        await sessions.start(parts.db, user.id),
      ),
  };
}
