import {HOUR_MS} from '@exchange/core/durations';
import cookie from '@fastify/cookie';
import jwt from '@fastify/jwt';
import {guardRoutes} from './access.js';
import {createApprovals} from './approvals.js';
import {createDeletion} from './deletion.js';
import {addDeviceRoutes} from './deviceRoutes.js';
import {createKnownDevices, deviceOf} from './devices.js';
import {createEmailChanges} from './emailChanges.js';
import {createEmailLinks} from './emailLinks.js';
import {addEmailRoutes} from './emailRoutes.js';
import {uncommon} from './fields.js';
import {addPasswordRoutes} from './passwordRoutes.js';
import {createPasswords, hashPassword} from './passwords.js';
import {addProfileRoutes} from './profileRoutes.js';
import {createSecondFactor} from './secondFactor/index.js';
import {addSecondFactorRoutes} from './secondFactor/routes.js';
import {createSecurityChanges} from './securityChanges.js';
import {createSessions} from './sessions.js';
import {addSignInRoutes} from './signInRoutes.js';
import {addStaffRoutes} from './staffRoutes.js';
import {createThrottle} from './throttle.js';
import {createTransport} from './transport.js';
import {createUsers} from './users.js';

const PRUNE_EVERY_MS = HOUR_MS;

export async function setUpAccounts(
  app,
  {
    settings,
    db,
    clock,
    jobs,
    bus,
    secrets,
    mail,
    tellUser,
    ledger,
    legal,
    staff,
  },
) {
  await app.register(cookie);
  await app.register(jwt, {
    secret: secrets.key('access tokens').toString('hex'),
    // Sessions judge expiry themselves, by the server's own clock.
    verify: {algorithms: ['HS256'], ignoreExpiration: true},
  });

  const throttle = createThrottle({db, clock, secrets});
  const knownDevices = createKnownDevices({db, clock});
  const passwords = await createPasswords({db, throttle, knownDevices});
  const users = createUsers({clock, tellUser});
  const sessions = createSessions({
    db,
    clock,
    bus,
    secrets,
    jwt: app.jwt,
    knownDevices,
  });
  const emailLinks = createEmailLinks({db, clock, mail, settings});
  const securityChanges = createSecurityChanges({db, clock, mail});
  const secondFactor = createSecondFactor({
    settings,
    db,
    clock,
    secrets,
    throttle,
    users,
    emailLinks,
    securityChanges,
  });
  const approvals = createApprovals({db, passwords, secondFactor});
  const emailChanges = createEmailChanges({
    db,
    ledger,
    users,
    approvals,
    emailLinks,
    throttle,
    securityChanges,
  });
  const transport = createTransport({settings});
  const deletion = createDeletion({
    clock,
    sessions,
    emailLinks,
    secondFactor,
    securityChanges,
  });

  guardRoutes(app, {staff, sessions, transport});
  addSignInRoutes(app, {
    db,
    legal,
    users,
    passwords,
    sessions,
    emailLinks,
    transport,
    throttle,
    knownDevices,
    secondFactor,
    securityChanges,
  });
  addEmailRoutes(app, {db, emailLinks, emailChanges, throttle});
  addPasswordRoutes(app, {
    db,
    passwords,
    sessions,
    emailLinks,
    throttle,
    approvals,
    secondFactor,
    securityChanges,
  });
  addSecondFactorRoutes(app, {secondFactor, approvals});
  addDeviceRoutes(app, {db, sessions, securityChanges});
  addProfileRoutes(app, {db, users, sessions, approvals, deletion});
  addStaffRoutes(app, {db, users, emailChanges, secondFactor});

  const expiring = [
    sessions,
    knownDevices,
    emailLinks,
    throttle,
    secondFactor,
    securityChanges,
  ];
  jobs.every('prune sign-ins', PRUNE_EVERY_MS, async () => {
    for (const each of expiring) await each.prune();
  });
  jobs.every('reseal second factors', PRUNE_EVERY_MS, secondFactor.reseal);

  return {
    checkPassword: passwords.check,
    checkCode: secondFactor.check,
    spendCode: secondFactor.spend,
    withApproval: approvals.inFull,
    recordSecurityChange: securityChanges.record,
    securityChangesOf: securityChanges.listOf,
    latestSecurityChangesOf: securityChanges.latestOf,
    withdrawalsHeldUntil: securityChanges.holdEndOf,
    sessionsOf: sessions.listOf,
    onDeletion: deletion.onDeletion,
    onFreeze: users.onFreeze,
    setPreferences: users.setPreferences,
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
      users.add(tx, {
        ...details,
        passwordHash: await hashPassword(uncommon(password)),
      }),

    /** Resolves with the reply's body. Call it outside any transaction. */
    signIn: async (request, reply, user) =>
      transport.deliver(
        request,
        reply,
        await sessions.start(db, user.id, deviceOf(request)),
      ),
  };
}
